title: {fr: Crevettes grillées au piri-piri, en: Piri-piri prawns}
aliases: [camarão grelhado, camarão à moçambicana, LM prawns]
summary:
  fr: Grosses crevettes ouvertes, grillées au beurre d’ail, de citron et de piment, le déjeuner de la Costa do Sol.
  en: Big split prawns grilled with garlic, lemon and chilli butter, lunch on Maputo’s Costa do Sol.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
festive: true
frequency: rare
keeps: 1
goes_with: [mz-salada]
art: {vessel: clay, plating: beside, base: rice, toppings: [prawn red, lime yellow, chilli]}
ingredients:
  - 900 g prawns | grosses, entières | large, whole
  - 6 clove garlic
  - 4 bird_chilli
  - 2 lemon
  - 60 g butter
  - 280 g rice
  - salt
steps:
  - fr: Mettez le riz à cuire 18 min dans deux mesures d’eau pour une de grains.
    en: Set the rice to cook for 18 min in two measures of water to one of grain.
  - fr: Pendant ce temps, ouvrez les crevettes par le dos sans les décortiquer et ôtez le boyau. Faites mousser le beurre 2 min avec l’ail et les piments pilés, du sel et le jus des citrons.
    en: Meanwhile, butterfly the prawns through the shell and devein them. Foam the butter for 2 min with the pounded garlic and chillies, salt and the lemon juice.
  - fr: Enduisez-les de la moitié de ce beurre et grillez-les 4 min côté carapace, puis 1 min côté chair.
    en: Brush them with half this butter and grill for 4 min shell down, then 1 min flesh down.
  - fr: Arrosez du reste et servez avec le riz.
    en: Pour the rest over and serve with the rice.
