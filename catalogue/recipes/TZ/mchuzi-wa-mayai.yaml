title: {fr: Mchuzi wa mayai, en: Mchuzi wa mayai}
summary:
  fr: Œufs durs dans un curry de tomate, un dîner économique que l’on mange avec des chapatis.
  en: Boiled eggs in tomato curry, a thrifty dinner eaten with chapatis.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: enamel, plating: beside, base: chapati, sauce: smooth red, toppings: [egg], finish: herbs}
ingredients:
  - 8 egg
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 2 clove garlic | pilé | crushed
  - 2 tsp curry_powder
  - 5 tomato | mixées | blended
  - 0.5 lime
  - 4 chapati
  - salt
steps:
  - fr: Faites durcir les œufs 9 min à l’eau bouillante et retirez leur coquille sous l’eau froide.
    en: Hard-boil the eggs for 9 min and take off their shells under cold water.
  - fr: Pendant ce temps, faites bien dorer les oignons dans l’huile, 8 min, avec l’ail et le curry à la fin.
    en: Meanwhile, brown the onions well in the oil for 8 min, with the garlic and curry powder at the end.
  - fr: Versez les tomates, salez et laissez épaissir 12 min.
    en: Pour in the tomatoes, season and let them thicken for 12 min.
  - fr: Nichez-y les œufs fendus, ajoutez le jus du citron vert et servez avec les chapatis.
    en: Nestle in the split eggs, add the lime juice and serve with the chapatis.
