title: {fr: Churah gerteh, en: Churah gerteh}
aliases: [chura gerte, tiakere churo]
summary:
  fr: Bouillie de riz et d’arachides crues pilés ensemble, avec du lait caillé, le petit-déjeuner gambien par excellence.
  en: A porridge of rice and raw peanuts pounded together, with soured milk, the classic Gambian breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 55
frequency: everyday
occasions: [suhoor, iftar]
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge cream, toppings: [peanut]}
ingredients:
  - 170 g rice
  - 100 g raw_peanuts | sans peau | skinned
  - 1.3 l water
  - 60 g sugar
  - 300 ml soured_milk
  - 1 pinch salt
steps:
  - fr: Trempez le riz 15 min, égouttez-le et pilez-le avec les arachides en une semoule grossière.
    en: Soak the rice for 15 min, drain and pound it with the peanuts to a coarse meal.
  - fr: Versez dans l’eau bouillante salée et cuisez 28 min à feu doux, sans couvrir car cela déborde, en remuant souvent.
    en: Pour into the boiling salted water and cook on low heat for 28 min, uncovered as it boils over, stirring often.
  - fr: Quand l’arachide n’a plus goût de cru, ajoutez le sucre et servez avec le lait caillé.
    en: When the peanuts no longer taste raw, add the sugar and serve with the soured milk.
