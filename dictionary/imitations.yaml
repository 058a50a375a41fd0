# An animal food's id, and the crops whose name beside it makes a plant food: `oat milk`, `lait de coco`.
# A pair that is also sold with the real thing in it (`hazelnut cream`, `coconut yogurt`) stays out.
# A food with no crops is still known to be imitated, so `vegetable gelatine` is doubtful rather than red.
milk: soya | oat | rice | almond | cashew | coconut | hazelnut | hemp | pea | macadamia | walnut | tiger-nut | spelt | quinoa | millet | flax | nut | lupin | buckwheat | chestnut
cream: soya | oat | rice | cashew | coconut
yogurt: soya | oat | cashew | lupin
butter: peanut | almond | cashew | hazelnut | walnut | macadamia | pistachio | pecan | brazil-nut | nut | coconut | sesame | sunflower | shea | cocoa | hemp | soya
cheese: cashew
meat: coconut | soya
gelatine: ''
ghee: ''
lard: ''
egg: ''
egg-white: ''
honey: ''
cream-cheese: cashew
sour-cream: soya | cashew | oat
creme-fraiche: soya | oat
quark: soya
kefir: ''
condensed-milk: soya | oat | coconut
mozzarella: ''
cheddar: ''
parmesan: ''
feta: ''
ricotta: ''
mayonnaise: ''
ice-cream: ''
minced-meat: ''
meatball: ''
steak: ''
beef: ''
pork: ''
chicken: ''
duck: ''
kebab-meat: ''
sausage: ''
frankfurter: ''
bratwurst: ''
merguez: ''
chorizo: ''
salami: ''
pepperoni: ''
mortadella: ''
ham: ''
bacon: ''
lardons: ''
jerky: ''
fish: ''
tuna: ''
salmon: ''
prawn: ''
caviar: ''
suet: ''
