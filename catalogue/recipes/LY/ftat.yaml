title: {fr: Ftat, en: Ftat}
aliases: [ftat misrati, فتات]
summary:
  fr: Galettes très fines de Misrata, cuites deux par deux puis décollées, servies ici avec du miel pour le thé du matin.
  en: Very thin flatbreads from Misrata, cooked in pairs and peeled apart, served here with honey for morning tea.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 100
frequency: regional
keeps: 2
freezes: true
goes_with: [ly-shahi-cacahuetes]
art: {vessel: basket, plating: beside, base: chapati, sauce: clear gold, toppings: []}
ingredients:
  - 280 g wheat_flour
  - 180 ml water
  - 3 tbsp olive_oil
  - 2 tbsp cornflour
  - 2.5 tbsp honey
  - 0.5 tsp salt
steps:
  - fr: Pétrissez 8 min la farine, le sel, l’eau et la moitié de l’huile, jusqu’à obtenir une pâte souple qui ne colle pas. Couvrez et laissez reposer 1 h.
    en: Knead the flour, salt, water and half the oil for 8 min to a soft dough that does not stick. Cover and rest for 1 h.
  - fr: Mélangez la fécule et le reste d’huile en une pommade lisse. Partagez la pâte en boules grosses comme un abricot et aplatissez-les.
    en: Mix the cornflour and remaining oil to a smooth paste. Divide the dough into apricot-sized balls and flatten them.
  - fr: Enduisez un disque de pommade, couvrez-le d’un autre et abaissez-les ensemble aussi finement que possible.
    en: Spread one disc with the paste, cover it with another and roll them out together as thinly as you can.
  - fr: Cuisez 2 min par face sur une plaque sèche bien chaude, jusqu’à l’apparition de cloques brunes. Séparez les feuilles en prenant garde à la vapeur.
    en: Cook on a hot, dry griddle for 2 min a side, until brown blisters appear. Peel the sheets apart, minding the steam.
  - fr: Empilez-les sous un linge pour les garder souples et servez avec le miel.
    en: Stack them under a cloth to keep them soft and serve with the honey.
