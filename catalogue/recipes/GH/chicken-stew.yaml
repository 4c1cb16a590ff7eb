title: {fr: Ragoût de poulet ghanéen, en: Ghanaian chicken stew}
aliases: [rice and stew]
summary:
  fr: Poulet doré dans une sauce tomate longuement frite, le « rice and stew » de Noël et des dimanches.
  en: Browned chicken in a long-fried tomato gravy, the “rice and stew” of Christmas and Sundays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
occasions: [christmas]
keeps: 3
freezes: true
goes_with: [gh-shito, ng-dodo]
starch: {side: ci-riz-blanc, dish: {fr: Ragoût de poulet ghanéen, en: Ghanaian chicken stew}, alternatives: [ng-boiled-yam, gh-ampesi, gh-kenkey]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red orange, toppings: [drumstick, pepper green]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 3 onion | émincés | sliced
  - 6 tomato
  - 2 tbsp tomato_paste
  - 25 g ginger
  - 1 scotch_bonnet optional
  - 1 tsp rosemary
  - 1 tsp curry_powder
  - 4 tbsp vegetable_oil
  - 300 g basmati_rice for_starch
  - salt
steps:
  - fr: Salez le poulet et faites-le brunir 12 min dans l’huile. Sortez-le et faites-y caraméliser les oignons 10 min.
    en: Salt the chicken and brown it in the oil for 12 min. Take it out and caramelise the onions there for 10 min.
  - fr: Ajoutez le concentré de tomate et le curry, puis les tomates mixées avec le gingembre, le piment et le romarin. Faites frire 15 min, jusqu’à obtenir un rouge brique.
    en: Add the tomato purée and curry powder, then the tomatoes blended with the ginger, Scotch bonnet and rosemary. Fry for 15 min, to a brick red.
  - fr: Remettez le poulet et cuisez à couvert 22 min à feu doux, jusqu’à ce qu’il ne soit plus rose à l’os.
    en: Return the chicken and cook, covered, for 22 min on low, until no longer pink at the bone.
  - fr: Pendant ce temps, cuisez le riz 12 min à couvert dans une fois et demie son volume d’eau salée et moulez-le à la tasse sur les assiettes.
    en: Meanwhile, cook the rice, covered, for 12 min in one and a half times its volume of salted water and turn it out of a cup onto the plates.
    for_starch: true
