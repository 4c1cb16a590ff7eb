title: {fr: Firakh machwiya, en: Firakh mashweya}
aliases: [poulet grillé égyptien, فراخ مشوية]
summary:
  fr: Poulet ouvert à plat, mariné à l’oignon et au yaourt puis grillé, pour les repas dehors.
  en: Flattened chicken marinated in onion and yoghurt, then grilled for meals outdoors.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 3
goes_with: [eg-salatet-tahina, eg-salata-baladi, eg-baba-ghanoug]
starch: {side: eg-pain-baladi, dish: {fr: Firakh machwiya, en: Firakh mashweya}, alternatives: [eg-roz-bil-shareya, eg-roz-abyad]}
advance:
  hours: 6
  fr: Mixez oignon, tomate, yaourt, jus des citrons verts, baharat et sel, et laissez-y le poulet au réfrigérateur.
  en: Blend the onion, tomato, yoghurt, lime juice, baharat and salt, and leave the chicken in it in the fridge.
art: {vessel: board, plating: crown, base: flatbread tan, toppings: [whole_chicken rust, leaves, lime]}
ingredients:
  - 1.1 kg chicken | en crapaudine | spatchcocked
  - 1 onion
  - 1 tomato
  - 100 g yoghurt
  - 2 lime
  - 1 tbsp baharat
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - 1 bunch rocket optional
  - 1.5 tsp salt
steps:
  - fr: Raclez l’excès de marinade et serrez le poulet dans une grille double.
    en: Scrape off the excess marinade and clamp the chicken in a hinged rack.
  - fr: Grillez-le 28 min côté os, sur des braises modérées ou à bonne distance du gril.
    en: Grill it bone side to the heat for 28 min, over moderate embers or well away from the element.
  - fr: Retournez-le 15 min, jusqu’à ce que la peau soit tachée de noir et le jus de la cuisse limpide.
    en: Turn it for 15 min, until the skin is flecked black and the thigh juices run clear.
  - fr: Laissez reposer le poulet, puis servez-le entouré de roquette.
    en: Let the chicken rest, then serve it surrounded by the rocket.
  - fr: Glissez les pains pita sous le poulet.
    en: Tuck the pittas under the chicken.
    for_starch: true
