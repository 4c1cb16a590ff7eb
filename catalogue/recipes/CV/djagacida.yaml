title: {fr: Djagacida, en: Djagacida}
aliases: [jagacida, djagasida]
summary:
  fr: Farine de maïs cuite à l’étouffée sur des haricots au lard, le plat paysan de l’île de Fogo.
  en: Maize meal steamed on top of beans and bacon, the farmers’ dish of the island of Fogo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: regional
keeps: 2
advance:
  hours: 10
  fr: Faites tremper les pois du Cap dès la veille.
  en: Soak the butter beans the day before.
art: {vessel: clay, plating: crown, base: couscous gold, toppings: [meat caramel, beans cream, leaves]}
ingredients:
  - 170 g lima_beans
  - 1 onion | haché | chopped
  - 3 clove garlic | haché | chopped
  - 1 tbsp olive_oil
  - 1 tsp paprika
  - 1 bay_leaf
  - 750 ml water | pour le bouillon | for the broth
  - 120 g kale | ciselé | shredded
  - 250 g maize_flour | grossière | coarse
  - 150 g bacon | en lardons | diced
  - salt
steps:
  - fr: Faites bouillir les pois du Cap égouttés à gros bouillons 10 min, sans couvercle, puis doucement 40 min. Jetez l’eau.
    en: Boil the drained beans hard for 10 min, uncovered, then gently for 40 min. Discard the water.
  - fr: Faites dorer le lard, l’oignon et l’ail 6 min dans l’huile d’olive. Ajoutez le paprika, le laurier, les pois du Cap, le chou kale, l’eau mesurée et du sel et portez à ébullition.
    en: Brown the bacon, onion and garlic in the olive oil for 6 min. Add the paprika, bay leaf, beans, kale, measured water and salt and bring to the boil.
  - fr: Humectez la farine de maïs, versez-la en couche sans mélanger et percez-la de quelques trous. Laissez cuire à couvert 28 min à feu très doux.
    en: Dampen the maize flour, pour it on in a layer without stirring and poke a few holes in it. Cook, covered, for 28 min on very low heat.
  - fr: Brassez alors vigoureusement, en grosses miettes, et laissez encore 5 min sur le feu.
    en: Now stir vigorously into large crumbs, and leave on the heat for another 5 min.
