title: {fr: Kamundele, en: Kamundele}
aliases: [kamundélé, brochettes congolaises]
summary:
  fr: Brochettes de bœuf à la moutarde et au gingembre, grillées à la tombée du jour devant les ngandas.
  en: Beef skewers with mustard and ginger, grilled at dusk outside the nganda bars.
type: snack
servings: 6
minutes: 85
frequency: sometimes
keeps: 1
goes_with: [cd-chikwangue, cm-plantains-frits]
art: {vessel: board, plating: pile, toppings: [skewer brown, chilli]}
ingredients:
  - 700 g beef_steak
  - 1 tbsp mustard
  - 20 g ginger
  - 3 clove garlic
  - 1 pinch nutmeg
  - 2 onion
  - 2 tbsp vegetable_oil
  - 1 tsp chilli_powder optional
  - salt
steps:
  - fr: Coupez le bœuf en petits cubes et laissez-le 1 h au frais avec la moutarde, l’huile, la muscade, l’ail et le gingembre râpés.
    en: Cut the beef into small cubes and chill for 1 h with the mustard, oil, nutmeg and grated garlic and ginger.
  - fr: Montez les brochettes en intercalant des pétales d’oignon.
    en: Build the skewers with petals of onion between the cubes.
  - fr: Saisissez-les 10 min sur la braise, un quart de tour à la fois.
    en: Sear over the coals for 10 min, a quarter turn at a time.
  - fr: Saupoudrez de sel et de piment à la sortie du feu.
    en: Sprinkle with salt and the chilli as they leave the fire.
