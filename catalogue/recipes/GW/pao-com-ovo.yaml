title: {fr: Pain à l’omelette, en: Bread with omelette}
aliases: [pão com ovo]
summary:
  fr: Le sandwich à l’œuf des rues de Bissau, pour le mata-bicho, le premier repas du jour.
  en: The egg sandwich of Bissau’s streets, for mata-bicho, the first meal of the day.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
same_as: ci-pain-omelette
art: {vessel: plate, plating: pile, toppings: [bun, egg]}
ingredients:
  - 5 egg
  - 1 onion | en demi-lunes | in half-moons
  - 0.5 green_pepper | haché | chopped
  - 0.5 tsp salt
  - 2 tbsp vegetable_oil
  - 4 bread_roll
steps:
  - fr: Attendrissez l’oignon et le poivron 4 min dans l’huile.
    en: Soften the onion and green pepper in the oil for 4 min.
  - fr: Versez dessus les œufs battus avec le sel, couvrez et laissez 4 min à feu doux, jusqu’à ce que le dessus soit ferme.
    en: Pour on the eggs, beaten with the salt, cover and leave on low heat for 4 min, until the top is firm.
  - fr: Découpez l’omelette dans la poêle et pliez chaque part dans un petit pain.
    en: Cut up the omelette in the pan and fold each piece into a bread roll.
