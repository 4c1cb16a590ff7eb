title: {fr: Bourek à la viande, en: Meat bourek}
aliases: [bourak, boureks, بوراك]
summary:
  fr: Cigares croustillants de viande, d’œuf et de fromage, inséparables de la chorba pendant le ramadan.
  en: Crisp cigars of meat, egg and cheese, never far from the soup during Ramadan.
type: starter
servings: 5
minutes: 50
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [roll gold, lime yellow], finish: herbs}
ingredients:
  - 10 brick_pastry
  - 250 g minced_beef
  - 1 onion | haché fin | finely chopped
  - 2 egg
  - 5 processed_cheese
  - 0.5 bunch parsley | ciselé | chopped
  - 0.5 tsp cinnamon
  - 300 ml vegetable_oil for_frying
  - 1 lemon
  - salt
steps:
  - fr: Cuisez le bœuf haché avec l’oignon, la cannelle et du sel 12 min à feu moyen, en l’émiettant.
    en: Cook the minced beef with the onion, cinnamon and salt over medium heat for 12 min, breaking it up.
  - fr: Brouillez-y les œufs et le persil 1 min, puis laissez tiédir.
    en: Scramble in the eggs and parsley for 1 min, then leave to cool a little.
  - fr: Rabattez les côtés de chaque feuille de brick, posez de la farce et un peu de fromage à une extrémité et roulez serré.
    en: Fold in the sides of each sheet of brick pastry, put filling and a little cheese at one end and roll tightly.
  - fr: Faites frire 2 min par face et par fournée dans l’huile à 170 °C, soudure dessous d’abord. Égouttez et servez avec le citron.
    en: Fry in the oil at 170 °C for 2 min a side per batch, seam down first. Drain and serve with the lemon.
