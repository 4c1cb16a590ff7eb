title: {fr: Oum rigeiga, en: Um rigayga}
aliases: [mullah waika, أم رقيقة, ملاح ويكة]
summary:
  fr: Bouillon de viande à peine lié au gombo séché, la sauce légère dont on imbibe la gourassa ou la kisra.
  en: Meat broth barely thickened with dried okra, the thin sauce used to soak gurasa or kisra.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
starch: {side: sd-gurasa, dish: {fr: Oum rigeiga, en: Um rigayga}, alternatives: [sd-kisra, sd-asida]}
art: {vessel: enamel, plating: beside, base: flatbread cream, sauce: smooth khaki, toppings: [meat]}
ingredients:
  - 500 g beef_on_bone | en morceaux | in pieces
  - 2 onion | hachés | chopped
  - 1 tbsp vegetable_oil
  - 1.2 l water
  - 3 cardamom | gousses | pods
  - 2 tbsp dried_okra | en poudre | powdered
  - 4 clove garlic | pilées | crushed
  - 0.5 tsp black_pepper
  - 350 g wheat_flour for_starch
  - 2 tsp baking_powder for_starch
  - 0.5 tsp salt for_starch | pour la pâte | for the batter
  - 500 ml water for_starch | pour la pâte | for the batter
  - salt
steps:
  - fr: Faites suer le bœuf et les oignons 8 min dans l’huile, sans les brunir.
    en: Sweat the beef and onions in the oil for 8 min, without browning them.
  - fr: Ajoutez l’eau, la cardamome et du sel. Écumez, couvrez et laissez frémir 1 h 20, jusqu’à ce que les oignons se soient dissous.
    en: Add the water, cardamom and salt. Skim, cover and simmer for 1 h 20, until the onions have dissolved.
  - fr: Pendant ce temps, battez la farine et la levure chimique avec le sel et l’eau de la pâte. Cuisez des crêpes épaisses dans une poêle antiadhésive, 2 min par face.
    en: Meanwhile, beat the flour and baking powder with the salt and water for the batter. Cook thick pancakes in a non-stick pan, 2 min a side.
    for_starch: true
  - fr: "Poudrez le bouillon de gombo séché tout en fouettant, puis ajoutez l’ail et le poivre. Laissez frémir 7 min : il doit filer un peu et rester fluide."
    en: "Dust the broth with the dried okra as you whisk, then add the garlic and pepper. Simmer for 7 min: it should draw slightly and stay runny."
  - fr: Arrosez-en largement les crêpes.
    en: Drench the pancakes with it.
    for_starch: true
