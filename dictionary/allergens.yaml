# Foods that labels name as allergens. Every fish and shellfish counts too.
# In a bracket, one of these alone may be a warning rather than a part or a source.
ids: >
  milk | lactose | egg | gluten | wheat | barley | rye | oat | spelt | soya | lupin | peanut | nut | almond | hazelnut |
  walnut | cashew | pecan | brazil-nut | pistachio | macadamia | sesame | celery | mustard
