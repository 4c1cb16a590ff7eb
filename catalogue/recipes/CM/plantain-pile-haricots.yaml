title: {fr: Pilé de plantain aux haricots, en: Pounded plantain and beans}
aliases: [pilé plantain, plantain pilé]
summary:
  fr: Plantains mûrs et verts pilés avec des haricots rouges, un plat doux et nourrissant du pays bamiléké.
  en: Ripe and green plantains pounded with red beans, a sweetish, filling dish from Bamileke country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
art: {vessel: calabash, plating: crown, base: mash gold, toppings: [beans, plantain]}
ingredients:
  - 3 ripe_plantain
  - 2 green_plantain
  - 2 tin tinned_kidney_beans
  - 3 tbsp palm_oil
  - 0.5 scotch_bonnet optional
  - salt
steps:
  - fr: Épluchez les plantains verts et faites-les bouillir 15 min.
    en: Peel the green plantains and boil them for 15 min.
  - fr: Ajoutez les plantains mûrs pelés, puis les haricots rincés par-dessus, et poursuivez 15 min. Égouttez.
    en: Add the peeled ripe plantains, then the rinsed beans on top, and cook for 15 min more. Drain.
  - fr: Écrasez le piment avec du sel dans le mortier, puis pilez-y les plantains un à un tant qu’ils fument, car ils durcissent en refroidissant.
    en: Crush the Scotch bonnet with salt in the mortar, then pound in the plantains one by one while steaming hot, as they harden on cooling.
  - fr: Incorporez les haricots et l’huile de palme chauffée, jusqu’à obtenir une masse dorée tachetée de rouge.
    en: Work in the beans and the heated palm oil until you have a golden mass speckled with red.
