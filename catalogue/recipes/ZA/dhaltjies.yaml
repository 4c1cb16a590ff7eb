title: {fr: Dhaltjies, en: Dhaltjies}
aliases: [daltjies, chilli bites]
summary:
  fr: Bouchées de pois chiche aux épinards, que les enfants du Cap portent aux voisins les soirs de ramadan.
  en: Chickpea and spinach bites that Cape children carry to the neighbours on Ramadan evenings.
type: snack
servings: 6
minutes: 35
frequency: regional
occasions: [iftar]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [fritter gold, chilli green, leaves]}
ingredients:
  - 220 g chickpea_flour
  - 100 g spinach | ciselés | shredded
  - 1 onion | râpé | grated
  - 2 green_chilli optional | hachés | chopped
  - 1 tsp cumin
  - 0.5 tsp turmeric
  - 1.5 tsp baking_powder
  - 140 ml water
  - 600 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Mélangez la farine de pois chiches, le cumin, le curcuma et du sel avec l’oignon, les piments et les épinards.
    en: Mix the chickpea flour, cumin, turmeric and salt with the onion, chillies and spinach.
  - fr: Ajoutez l’eau pour obtenir une pâte raide et, au dernier moment, la levure chimique.
    en: Add the water to make a stiff batter and, at the last moment, the baking powder.
  - fr: Faites frire de petites cuillerées 5 min par fournée dans l’huile à 170 °C ; une fourchette doit ressortir nette du centre. Égouttez bien.
    en: Fry small spoonfuls in the oil at 170 °C for 5 min per batch; a fork should come out of the centre clean. Drain well.
