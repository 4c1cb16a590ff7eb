title: {fr: Tô de la veille au lait caillé, en: Yesterday’s tô with soured milk}
summary:
  fr: Le tô froid du soir, écrasé au matin dans du lait caillé avant de partir aux champs.
  en: Last night’s cold tô, mashed into soured milk in the morning before leaving for the fields.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
advance:
  hours: 8
  fr: Délayez la farine de mil dans l’eau, faites bouillir, puis tournez 15 min à feu doux pour faire un tô ferme. Laissez-le tiédir et gardez-le au réfrigérateur.
  en: Mix the millet flour into the water, bring to the boil, then stir on low for 15 min to make a firm tô. Let it cool and keep it in the fridge.
art: {vessel: calabash, plating: beside, base: ball grey, sauce: creamy white, finish: sugar}
ingredients:
  - 200 g millet_flour
  - 800 ml water
  - 600 ml soured_milk
  - 3 tbsp sugar
steps:
  - fr: Retirez la peau sèche du tô et coupez-le en morceaux dans un saladier.
    en: Peel the dry skin off the tô and cut it into pieces in a large bowl.
  - fr: Écrasez-le avec un peu de lait caillé, en laissant de petits grumeaux.
    en: Mash it with a little of the soured milk, leaving small lumps.
  - fr: Allongez avec le reste, ajoutez le sucre et mangez frais, à la louche.
    en: Loosen with the rest, add the sugar and eat cool, from a ladle.
