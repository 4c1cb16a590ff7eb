title: {fr: Haricots au curry et sadza, en: Sugar beans and sadza}
aliases: [bhinzi, sadza nebhinzi]
summary:
  fr: Haricots marbrés dans une sauce épaisse au curry, souvenir de tous les internats et dîner sans viande des familles.
  en: Speckled beans in a thick curried gravy, remembered from every boarding school and a meatless family dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
goes_with: [zw-muriwo]
starch: {side: zw-sadza, dish: {fr: Haricots au curry, en: Sugar beans}, alternatives: [tz-wali-mweupe]}
advance:
  hours: 8
  fr: Plongez les haricots rouges dans l’eau froide dès la veille.
  en: Immerse the kidney beans in cold water the day before.
art: {vessel: enamel, plating: beside, base: ball, sauce: beans caramel, toppings: [carrot]}
ingredients:
  - 250 g kidney_beans | marbrés si possible | speckled if possible
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 2 tsp curry_powder
  - 2 carrot | râpées | grated
  - 3 tomato | râpées | grated
  - 1 l water for_starch | pour le sadza | for the sadza
  - 290 g maize_flour for_starch
  - salt
steps:
  - fr: Égouttez les haricots, recouvrez-les largement d’eau et faites-les bouillir fort 10 min. Laissez ensuite mijoter 1 h, jusqu’à ce qu’ils soient crémeux.
    en: Drain the beans, cover generously with more water and boil hard for 10 min. Then simmer for 1 h, until soft and smooth inside.
  - fr: Faites revenir l’oignon, l’ail et le curry 3 min dans l’huile, puis les carottes et les tomates 6 min.
    en: Fry the onion, garlic and curry powder in the oil for 3 min, then the carrots and tomatoes for 6 min.
  - fr: Ajoutez les haricots, deux louches de leur eau et du sel, et laissez épaissir 20 min.
    en: Add the beans, a couple of ladles of their water and salt, and let it thicken for 20 min.
  - fr: Pendant ce temps, mouillez à froid le tiers de la farine de maïs, ajoutez l’eau bouillante et laissez mijoter 14 min. Battez-y le reste et couvrez ce sadza 5 min.
    en: Meanwhile, wet a third of the maize flour cold, add the boiling water and simmer for 14 min. Beat in the rest and cover this sadza for 5 min.
    for_starch: true
