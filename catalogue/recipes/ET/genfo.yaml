title: {fr: Genfo, en: Genfo}
aliases: [marqa, gunfo]
summary:
  fr: Bouillie ferme creusée d’un puits de beurre pimenté, offerte le matin aux jeunes mères et à leurs visiteuses.
  en: Stiff porridge with a well of chilli butter, served in the morning to new mothers and their visitors.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
occasions: [ceremony]
keeps: 0
goes_with: [et-buna]
same_as: er-gaat
art: {vessel: clay, plating: crown, base: mash tan, toppings: [butter red], finish: spice}
ingredients:
  - 800 ml water
  - 180 g barley_flour
  - 100 g wholemeal_flour
  - 3.5 tbsp niter_kibbeh
  - 1 tbsp berbere
  - 0.75 tsp salt
steps:
  - fr: Faites bouillir l’eau avec le sel et réservez-en un tiers dans un pichet.
    en: Boil the water with the salt and set a third of it aside in a jug.
  - fr: Versez la farine d’orge et la farine complète dans la casserole en battant fort avec un bâton.
    en: Tip the barley flour and wholemeal flour into the pan, beating hard with a wooden stick.
  - fr: Travaillez 15 min à feu doux, en rajoutant l’eau réservée petit à petit, jusqu’à obtenir une masse lisse qui quitte les parois.
    en: Work it over low heat for 15 min, adding the reserved water in dashes, until smooth and leaving the sides.
  - fr: Faites-la rouler dans des bols mouillés pour l’arrondir et creusez le centre.
    en: Roll it around in wet bowls to round it, and hollow out the centre.
  - fr: Remplissez le creux de niter kibbeh fondu avec le berbéré ; on y trempe chaque cuillerée.
    en: Fill the hollow with the niter kibbeh melted with the berbere; dip each spoonful in it.
