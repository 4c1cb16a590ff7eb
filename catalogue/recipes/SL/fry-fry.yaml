title: {fr: Fry fry, en: Fry fry}
summary:
  fr: Plantain, œuf et sauce d’oignons frits, choisis à l’étal et fourrés dans un pain fula à toute heure.
  en: Plantain, egg and fried onion gravy, picked from the stall and stuffed into Fula bread at any hour.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion rust, toppings: [plantain, egg]}
ingredients:
  - 2 ripe_plantain | pelées | peeled
  - 4 egg
  - 3 onion | émincés | sliced
  - 1 tbsp tomato_paste
  - 1 scotch_bonnet optional | haché | chopped
  - 5 tbsp vegetable_oil
  - 4 bread_roll
  - salt
steps:
  - fr: Faites frire les oignons, le piment et le concentré de tomate 18 min dans la moitié de l’huile, avec du sel.
    en: Fry the onions, Scotch bonnet and tomato purée in half the oil for 18 min, with salt.
  - fr: Pendant ce temps, poêlez les plantains en longues tranches dans l’autre moitié, 3 min par face.
    en: Meanwhile, pan-fry the plantains in long slices in the other half, 3 min a side.
  - fr: Cassez les œufs dans la même poêle et cuisez-les 3 min, retournés.
    en: Crack the eggs into the same pan and cook for 3 min, turning them over.
  - fr: Empilez plantain, œuf et oignons dans les petits pains.
    en: Stack the plantain, egg and onions in the bread rolls.
