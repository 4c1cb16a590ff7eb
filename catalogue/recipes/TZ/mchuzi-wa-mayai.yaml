title: {fr: Mchuzi wa mayai, en: Mchuzi wa mayai}
summary:
  fr: Œufs durs dans un curry de tomate, un dîner économique que l’on mange avec des chapatis.
  en: Boiled eggs in tomato curry, a thrifty dinner eaten with chapatis.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 2
starch: {side: ke-chapati-nature, dish: {fr: Mchuzi wa mayai, en: Mchuzi wa mayai}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: chapati, sauce: smooth red, toppings: [egg], finish: herbs}
ingredients:
  - 8 egg
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 2 clove garlic | pilé | crushed
  - 2 tsp curry_powder
  - 5 tomato | mixées | blended
  - 0.5 lime
  - 4 chapati for_starch
  - salt
steps:
  - fr: Faites durcir les œufs 9 min à l’eau bouillante et retirez leur coquille sous l’eau froide.
    en: Hard-boil the eggs for 9 min and take off their shells under cold water.
  - fr: Pendant ce temps, faites bien dorer les oignons dans l’huile, 8 min, avec l’ail et le curry à la fin.
    en: Meanwhile, brown the onions well in the oil for 8 min, with the garlic and curry powder at the end.
  - fr: Versez les tomates, salez et laissez épaissir 12 min.
    en: Pour in the tomatoes, season and let them thicken for 12 min.
  - fr: Nichez-y les œufs fendus et ajoutez le jus du citron vert.
    en: Nestle in the split eggs and add the lime juice.
  - fr: Passez les chapatis dans une poêle chaude et servez-les pour saucer.
    en: Flash the chapatis in a hot pan and serve them for mopping up.
    for_starch: true
