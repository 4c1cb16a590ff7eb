title: {fr: Ewa riro et dodo, en: Beans porridge with dodo}
aliases: [ewa riro, beans and plantain, ewa ati dodo]
summary:
  fr: Niébé mijoté à l’huile rouge et plantain doré, un duo de tous les jours, ici sans poudre de crevettes.
  en: Beans stewed in palm oil with golden plantain, an everyday pairing, here without ground crayfish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-dodo, dish: {fr: Ewa riro, en: Beans porridge}, alternatives: [za-sliced-bread, ng-boiled-yam, ng-white-rice]}
art: {vessel: plate, plating: beside, sauce: beans rust, toppings: [plantain]}
ingredients:
  - 320 g black_eyed_peas
  - 2 ripe_plantain for_starch | pelées | peeled
  - 2 onion
  - 1 red_pepper
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 3 tbsp vegetable_oil for_starch
  - salt
steps:
  - fr: Triez le niébé, faites-le bouillir fort 10 min et jetez cette première eau.
    en: Pick over the black-eyed beans, boil them hard for 10 min and throw away this first water.
  - fr: Recouvrez-le d’eau fraîche, ajoutez la moitié des oignons hachés et laissez cuire 45 min, jusqu’à ce qu’il s’écrase entre les doigts.
    en: Cover with fresh water, add half the onions, chopped, and cook for 45 min, until a bean squashes between your fingers.
  - fr: Mixez le poivron, le piment et le reste des oignons. Versez sur le niébé avec l’huile de palme, salez et laissez épaissir 20 min à feu doux.
    en: Blend the red pepper, Scotch bonnet and remaining onions. Pour over the beans with the palm oil, season and thicken over low heat for 20 min.
  - fr: Pendant ce temps, poêlez les plantains en biseaux 6 min dans l’huile végétale, en les retournant, et posez-les sur le ragoût.
    en: Meanwhile, pan-fry slanted slices of the plantains in the vegetable oil for 6 min, turning them, and lay them on the beans.
    for_starch: true
