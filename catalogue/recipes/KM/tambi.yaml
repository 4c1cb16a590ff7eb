title: {fr: Tambi au coco, en: Coconut tambi}
aliases: [vermicelles à la comorienne]
summary:
  fr: Vermicelles sucrés cuits dans du lait de coco à la cardamome, pour le matin ou les soirs de ramadan.
  en: Sweet vermicelli cooked in coconut milk with cardamom, for the morning or Ramadan evenings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: bowl, plating: pool, base: noodles cream, toppings: [coconut]}
ingredients:
  - 220 g vermicelli
  - 1 tbsp vegetable_oil
  - 200 ml coconut_milk
  - 350 ml water
  - 50 g sugar
  - 4 cardamom | gousses écrasées | pods, crushed
  - 1 tsp vanilla_extract optional
steps:
  - fr: Faites à peine blondir les vermicelles dans l’huile, 2 min, avec la cardamome.
    en: Lightly toast the vermicelli in the oil for 2 min, with the cardamom.
  - fr: Mouillez avec l’eau et le lait de coco et laissez-les s’en gorger 7 min à feu doux, en les démêlant à la fourchette.
    en: Add the water and coconut milk and let it soak them up for 7 min on low heat, teasing it apart with a fork.
  - fr: Ajoutez le sucre et la vanille, couvrez et laissez reposer 4 min hors du feu.
    en: Add the sugar and vanilla, cover and leave for 4 min off the heat.
