title: {fr: Alloco, en: Alloco}
aliases: [aloko, aloco]
summary:
  fr: Dés de plantain bien mûr frits et leur sauce pimentée, le goûter de seize heures.
  en: Fried cubes of very ripe plantain with a chilli relish, the four o’clock snack.
type: snack
servings: 4
minutes: 30
frequency: everyday
keeps: 0
art: {vessel: leaf, plating: pile, sauce: chunky red, toppings: [plantain caramel, onion]}
ingredients:
  - 4 ripe_plantain | à peau tachée de noir | with black-spotted skins
  - 600 ml vegetable_oil for_frying
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - salt
steps:
  - fr: Pelez les plantains, fendez-les en long, coupez-les en dés et salez légèrement.
    en: Peel the plantains, split them lengthways, dice them and salt lightly.
  - fr: Faites-les frire dans l’huile à 170 °C, 6 min par fournée, jusqu’à obtenir une couleur caramel. Égouttez.
    en: Fry them in the oil at 170 °C for 6 min per batch, until caramel-coloured. Drain.
  - fr: Écrasez les tomates avec l’oignon et le piment. Cuisez cette purée salée 8 min à la poêle dans un peu d’huile de friture.
    en: Crush the tomatoes with the onion and Scotch bonnet. Season and cook for 8 min in a pan with a little of the frying oil.
  - fr: Servez l’alloco brûlant, la sauce sur le bord de l’assiette.
    en: Serve the alloco piping hot, with the relish on the edge of the plate.
