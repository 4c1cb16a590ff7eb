title: {fr: Mupunga une dovi, en: Mupunga une dovi}
aliases: [peanut butter rice]
summary:
  fr: Riz très tendre écrasé avec de la pâte d’arachide, servi aux fêtes ou le matin avec le thé.
  en: Very soft rice mashed with peanut butter, served at celebrations or in the morning with tea.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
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
  - fr: Cuisez le riz dans l’eau salée 19 min, au-delà du point habituel ; il doit rester humide.
    en: Cook the rice in the salted water for 19 min, past the usual point; it should still be wet.
  - fr: Pendant ce temps, réduisez l’oignon et les tomates en sauce dans l’huile, 12 min.
    en: Meanwhile, cook the onion and tomatoes in the oil to a gravy, 12 min.
  - fr: Écrasez la pâte d’arachide dans le riz avec une cuillère en bois et couvrez 5 min sur feu minimal.
    en: Mash the peanut butter into the rice with a wooden spoon and cover for 5 min on the lowest heat.
  - fr: Moulez en dômes et entourez de sauce.
    en: Mould into domes and surround with gravy.
