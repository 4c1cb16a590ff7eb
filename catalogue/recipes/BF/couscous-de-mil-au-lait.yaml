title: {fr: Couscous de mil au lait frais, en: Millet couscous with warm milk}
summary:
  fr: Le petit-déjeuner des campements du Sahel quand les vaches donnent bien, à la saison des pluies.
  en: Morning food in Sahel herding camps when the cows are milking well, in the rainy season.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: regional
occasions: [suhoor]
keeps: 0
art: {vessel: calabash, plating: beside, base: couscous tan, sauce: creamy white}
ingredients:
  - 220 g millet_couscous
  - 180 ml water
  - 700 ml milk
  - 2 tbsp sugar
  - 1 pinch salt
steps:
  - fr: Arrosez le couscous de mil de l’eau salée et laissez-le boire 5 min.
    en: Sprinkle the millet couscous with the salted water and let it soak for 5 min.
  - fr: Passez-le 12 min à la vapeur et écrasez les mottes.
    en: Steam it for 12 min and crush any clumps.
  - fr: Faites monter le lait une fois avec le sucre et versez-le fumant sur le mil, dans les bols.
    en: Bring the milk once to the boil with the sugar and pour it steaming over the millet in the bowls.
