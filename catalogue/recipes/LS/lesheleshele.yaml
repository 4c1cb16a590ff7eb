title: {fr: Lesheleshele, en: Lesheleshele}
summary:
  fr: Bouillie douce de sorgho, non fermentée, qui réchauffe les écoliers avant la marche.
  en: Mild, unfermented sorghum porridge that warms schoolchildren before their walk.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pool, base: porridge brown, finish: sugar}
ingredients:
  - 200 g sorghum_flour
  - 1.2 l water
  - 300 ml milk
  - 3 tbsp sugar
  - 1 pinch salt
steps:
  - fr: Faites une pâte coulante avec la farine de sorgho et le quart de l’eau, froide.
    en: Make a runny paste from the sorghum flour and a quarter of the water, cold.
  - fr: Incorporez-la au reste de l’eau, bouillante et salée, en roulant le fouet entre vos paumes.
    en: Add it to the rest of the water, boiling and salted, twirling the whisk between your palms.
  - fr: Laissez frémir 18 min à feu doux, jusqu’à ce que la bouillie ne soit plus granuleuse. Servez avec le lait et le sucre.
    en: Simmer over low heat for 18 min, until no longer gritty on the tongue. Serve with the milk and sugar.
