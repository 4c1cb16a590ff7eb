title: {fr: Tô de la veille au lait caillé, en: Yesterday’s tô with soured milk}
summary:
  fr: Le tô froid du soir, écrasé au matin dans du lait caillé avant de partir aux champs.
  en: Last night’s cold tô, mashed into soured milk in the morning before leaving for the fields.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 70
frequency: sometimes
keeps: 0
art: {vessel: calabash, plating: beside, base: ball grey, sauce: creamy white, finish: sugar}
ingredients:
  - 200 g millet_flour
  - 800 ml water
  - 600 ml soured_milk
  - 3 tbsp sugar
steps:
  - fr: S’il ne reste pas de tô, délayez la farine de mil dans l’eau, faites bouillir, puis tournez 15 min à feu doux. Étalez-le dans un plat et laissez-le refroidir 40 min.
    en: If there is no tô left over, mix the millet flour into the water, bring to the boil, then stir over low heat for 15 min. Spread it in a dish and let it cool for 40 min.
  - fr: Retirez la peau sèche du tô et coupez-le en morceaux dans un saladier.
    en: Peel the dry skin off the tô and cut it into pieces in a large bowl.
  - fr: Écrasez-le avec un peu de lait caillé, en laissant de petits grumeaux.
    en: Mash it with a little of the soured milk, leaving small lumps.
  - fr: Allongez avec le reste, ajoutez le sucre et mangez frais, à la louche.
    en: Loosen with the rest, add the sugar and eat cool, from a ladle.
