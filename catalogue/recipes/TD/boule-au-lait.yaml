title: {fr: Boule au lait caillé, en: Boule with soured milk}
summary:
  fr: De la boule de mil écrasée dans du lait caillé, le repas du matin ou du soir chez les éleveurs.
  en: Millet boule crushed into soured milk, the morning or evening meal of herding families.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: regional
occasions: [suhoor]
keeps: 0
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: creamy white}
ingredients:
  - 280 g millet_flour
  - 800 ml water
  - 700 ml soured_milk
  - 3 tbsp sugar
  - 1 tbsp ghee optional
steps:
  - fr: Faites tomber la farine de mil par poignées dans l’eau bouillante et tournez 15 min à feu doux, jusqu’à obtenir une pâte serrée.
    en: Let the millet flour fall by handfuls into the boiling water and stir for 15 min on low, to a firm dough.
  - fr: Partagez-la entre les bols, creusez le dessus pour le beurre clarifié et laissez tiédir 8 min.
    en: Divide it between bowls, dent the top for the ghee and cool for 8 min.
  - fr: Entourez de lait caillé battu avec le sucre. Chacun y écrase sa boule à la cuillère.
    en: Surround with the soured milk beaten with the sugar. Each person mashes the boule into it with a spoon.
