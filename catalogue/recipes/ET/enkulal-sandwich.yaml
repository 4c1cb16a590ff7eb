title: {fr: Sandwich à l’œuf et au piment vert, en: Egg and green chilli sandwich}
aliases: [enkulal sandwich]
summary:
  fr: Omelette fine au mitmita pliée dans un petit pain, à emporter sur le chemin du travail.
  en: A thin omelette with mitmita folded into a roll, to take on the way to work.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
art: {vessel: plate, plating: pile, toppings: [sandwich, tomato, chilli green]}
ingredients:
  - 6 egg
  - 2 shallot | hachées | chopped
  - 2 green_chilli | épépinés, hachés | deseeded and chopped
  - 1 tbsp vegetable_oil
  - 4 bread_roll
  - 1 tomato
  - 1 pinch mitmita
  - salt
steps:
  - fr: Battez les œufs avec les échalotes, les piments verts et du sel.
    en: Beat the eggs with the shallots, green chillies and salt.
  - fr: Cuisez une omelette mince par personne dans un soupçon d’huile, 1 min par face à feu vif.
    en: Cook a thin omelette for each person in a smear of oil, 1 min a side over high heat.
  - fr: Pliez-les dans les petits pains fendus, avec des tranches de tomate poudrées de mitmita.
    en: Fold them into the split bread rolls, with slices of tomato dusted with the mitmita.
