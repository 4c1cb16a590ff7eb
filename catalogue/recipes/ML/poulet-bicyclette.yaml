title: {fr: Poulet bicyclette aux petits pois, en: Village chicken with peas}
aliases: [shè]
summary:
  fr: Poulet fermier poché puis rissolé, servi sur des petits pois pour le réveillon du 31 décembre à Bamako.
  en: Free-range chicken poached and then browned, served on peas for New Year’s Eve in Bamako.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: sometimes
occasions: [eid_fitr, christmas]
keeps: 3
freezes: true
goes_with: [ml-lemouroudji]
starch: {side: sn-pain, dish: {fr: Poulet bicyclette aux petits pois, en: Village chicken with peas}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans green, toppings: [drumstick, onion caramel]}
ingredients:
  - 1.1 kg chicken | fermier, en quarts | free-range, quartered
  - 4 clove garlic | pilé | pounded
  - 2 sprig celery
  - 1 tbsp mustard
  - 1 tsp black_pepper
  - 3 tbsp vegetable_oil
  - 3 onion | en rondelles | in rings
  - 500 g peas
  - 1 baguette for_starch
  - salt
steps:
  - fr: Pochez le poulet 35 min à couvert dans peu d’eau salée, avec le céleri et la moitié de l’ail, jusqu’à ce que son jus soit clair.
    en: Poach the chicken, covered, in a little salted water with the celery and half the garlic for 35 min, until its juices run clear.
  - fr: Égouttez-le en gardant le bouillon. Séchez-le, enduisez-le de moutarde, de poivre et du reste d’ail, et rissolez-le 12 min dans l’huile.
    en: Drain it, keeping the stock. Pat it dry, coat with the mustard, pepper and remaining garlic, and brown it in the oil for 12 min.
  - fr: Sortez-le et faites revenir les oignons 6 min dans la même huile. Ajoutez les petits pois et du bouillon à mi-hauteur, puis laissez mijoter 12 min.
    en: Lift it out and fry the onions in the same oil for 6 min. Add the peas and enough stock to half cover, then simmer for 12 min.
  - fr: Reposez le poulet dessus.
    en: Put the chicken back on top.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
