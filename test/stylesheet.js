// Jest draws nothing, so the style sheet is left out.
