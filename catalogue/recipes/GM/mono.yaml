title: {fr: Mono, en: Mono}
aliases: [coos porridge]
summary:
  fr: La bouillie mandingue aux perles de mil, relevée de citron vert et adoucie de lait caillé.
  en: The Mandinka porridge of millet pearls, sharpened with lime and softened with soured milk.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge beige}
ingredients:
  - 220 g millet_pellets
  - 1.4 l water
  - 1 lime
  - 60 g sugar
  - 300 ml soured_milk
  - 1 pinch salt
steps:
  - fr: Portez l’eau à ébullition avec le sel et laissez-y tomber les granulés de mil, une poignée à la fois.
    en: Bring the water to the boil with the salt and drop in the millet pellets a handful at a time.
  - fr: Cuisez 17 min à feu moyen, en remuant doucement, jusqu’à ce qu’une perle coupée ne soit plus blanche au milieu.
    en: Cook over medium heat for 17 min, stirring gently, until a cut pearl is no longer white in the middle.
  - fr: Ajoutez le sucre et le jus du citron vert, et apportez le lait caillé à part.
    en: Add the sugar and lime juice, and bring the soured milk separately.
