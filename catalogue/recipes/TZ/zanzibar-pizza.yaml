title: {fr: Pizza de Zanzibar, en: Zanzibar pizza}
summary:
  fr: Pochette de pâte fine à la viande, à l’œuf et au fromage fondu, vedette du marché de nuit de Forodhani.
  en: A thin dough pocket of mince, egg and processed cheese, star of the Forodhani night market.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: regional
keeps: 0
art: {vessel: plate, plating: pile, toppings: [pancake gold, tomato, chilli]}
ingredients:
  - 280 g wheat_flour
  - 170 ml water
  - 3 tbsp ghee
  - 250 g minced_beef
  - 1 red_onion | haché | chopped
  - 1 green_pepper | haché | chopped
  - 4 processed_cheese
  - 2 tbsp mayonnaise
  - 4 egg
  - 1 tsp salt
steps:
  - fr: Pétrissez la farine, l’eau et la moitié du sel, partagez en une boule par convive, graissez de ghee et laissez reposer 45 min.
    en: Knead the flour, water and half the salt, divide into a ball for each diner, grease with ghee and rest for 45 min.
  - fr: Pendant ce temps, faites brunir le bœuf haché 8 min avec le reste du sel.
    en: Meanwhile, brown the minced beef with the remaining salt for 8 min.
  - fr: Étirez chaque boule en voile, en doublant le centre d’une chute de pâte. Déposez-y viande, oignon, poivron vert, fromage fondu et mayonnaise.
    en: Stretch each ball paper-thin, patching the centre with an offcut for strength. Add meat, onion, green pepper, processed cheese and mayonnaise.
  - fr: Cassez un œuf dessus, brouillez à la cuillère et relevez les bords.
    en: Crack an egg on top, muddle with a spoon and fold up the sides.
  - fr: Faites frire dans le reste du ghee, 4 min par face à feu moyen, jusqu’à ce que l’intérieur soit pris.
    en: Fry in the remaining ghee over medium heat for 4 min a side, until set inside.
