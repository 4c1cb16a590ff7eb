title: {fr: Crevettes sautées de Kribi, en: Kribi fried prawns}
aliases: [crevettes de la Lobé]
summary:
  fr: Crevettes sautées à l’ail et au poivre de Penja, comme on les sert au pied des chutes de la Lobé.
  en: Prawns fried with garlic and Penja pepper, as served at the foot of the Lobé falls.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
festive: true
frequency: rare
keeps: 1
goes_with: [cm-sauce-piment]
art: {vessel: plate, plating: pile, toppings: [prawn, plantain, lime], finish: herbs}
ingredients:
  - 800 g prawns | entières | whole
  - 5 clove garlic
  - 15 g ginger
  - 1 tsp white_pepper | de Penja | Penja
  - 1 onion
  - 1 tomato
  - 4 sprig basil
  - 2 lime
  - 2 tbsp vegetable_oil
  - 4 ripe_plantain | pelées | peeled
  - 500 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Fendez le dos des crevettes, ôtez le boyau et mélangez-les avec l’ail et le gingembre pilés, le poivre blanc et du sel.
    en: Slit the prawns down the back, devein them and toss with the pounded garlic and ginger, white pepper and salt.
  - fr: Tranchez les plantains en biseau et dorez-les 8 min par fournée dans le bain d’huile à 170 °C. Égouttez-les.
    en: Slice the plantains diagonally and brown them for 8 min per batch in the frying oil at 170 °C. Drain them.
  - fr: Dans une grande poêle, saisissez l’oignon et la tomate hachés 3 min avec les cuillerées d’huile. Jetez-y les crevettes et faites-les sauter 5 min, jusqu’à ce qu’elles soient bien roses.
    en: In a wide pan, sear the chopped onion and tomato for 3 min in the spoonfuls of oil. Throw in the prawns and toss for 5 min, until fully pink.
  - fr: Finissez avec le basilic et le jus des citrons verts, et servez avec les plantains.
    en: Finish with the basil and lime juice, and serve with the plantains.
