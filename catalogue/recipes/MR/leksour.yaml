title: {fr: Leksour, en: Leksour}
aliases: [lekssour]
summary:
  fr: Crêpes de blé et de mil empilées sous un ragoût de mouton, le dîner des oasis de l’Adrar.
  en: Wheat and millet pancakes layered under a mutton stew, the dinner of the Adrar oases.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 2
goes_with: [mr-zrig]
art: {vessel: enamel, plating: crown, base: flatbread tan, toppings: [meat, carrot, potato]}
ingredients:
  - 600 g lamb | en morceaux | in pieces
  - 2 tbsp ghee
  - 2 onion | hachés | chopped
  - 2 tomato | concassées | chopped
  - 2 carrot | en tronçons | in chunks
  - 1 potato | en quartiers | quartered
  - 0.5 tsp black_pepper
  - 200 g wholemeal_flour
  - 120 g millet_flour
  - 560 ml water | pour la pâte | for the batter
  - 0.75 tsp salt | pour la pâte | for the batter
  - 1 tsp salt | pour le ragoût | for the stew
steps:
  - fr: Dorez le mouton et les oignons 10 min dans la moitié du ghee. Ajoutez les tomates, le poivre, du sel et de l’eau pour bien couvrir, et cuisez 50 min.
    en: Brown the lamb and onions in half the ghee for 10 min. Add the tomatoes, pepper, salt and water to cover well, and cook for 50 min.
  - fr: Ajoutez les carottes et la pomme de terre et poursuivez 28 min, en gardant la sauce abondante.
    en: Add the carrots and potato and cook for 28 min, keeping the sauce plentiful.
  - fr: Pendant ce temps, fouettez la farine complète, la farine de mil, l’eau et du sel. Cuisez des crêpes un peu épaisses dans une poêle frottée de ghee, 2 min par face.
    en: Meanwhile, whisk the wholemeal flour, millet flour, water and salt. Cook thickish pancakes in a pan rubbed with ghee, 2 min a side.
  - fr: Faites-les se chevaucher dans un grand plat, imbibez-les de sauce et versez le ragoût au milieu.
    en: Overlap them on a large dish, soak them with sauce and pour the stew in the middle.
