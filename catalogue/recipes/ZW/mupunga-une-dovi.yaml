title: {fr: Mupunga une dovi, en: Mupunga une dovi}
aliases: [peanut butter rice]
summary:
  fr: Riz très tendre écrasé avec de la pâte d’arachide, servi aux fêtes ou le matin avec le thé.
  en: Very soft rice mashed with peanut butter, served at celebrations or in the morning with tea.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
occasions: [ceremony]
keeps: 1
art: {vessel: plate, plating: beside, base: rice tan, sauce: chunky red}
ingredients:
  - 300 g rice
  - 850 ml water
  - 1 onion | émincé | sliced
  - 4 tomato | hachées | chopped
  - 1 tbsp vegetable_oil
  - 5 tbsp peanut_paste
  - salt
steps:
  - fr: Cuisez le riz 19 min dans l’eau salée, à couvert et à feu doux, jusqu’à ce qu’il soit très tendre ; il doit rester humide.
    en: Cook the rice in the salted water for 19 min, covered, over low heat, until very soft; it should still be wet.
  - fr: Pendant ce temps, faites fondre l’oignon et les tomates 12 min dans l’huile pour obtenir une sauce.
    en: Meanwhile, cook the onion and tomatoes in the oil for 12 min to make a gravy.
  - fr: Écrasez la pâte d’arachide dans le riz avec une cuillère en bois et laissez cuire à couvert 5 min sur feu minimal.
    en: Mash the peanut butter into the rice with a wooden spoon and cook, covered, for 5 min on the lowest heat.
  - fr: Moulez en dômes et entourez de sauce.
    en: Mould into domes and surround with gravy.
