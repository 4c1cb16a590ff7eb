title: {fr: Pommes de terre aux haricots, en: Potatoes with beans}
aliases: [ibirayi n’ibishyimbo, imvange]
summary:
  fr: Pommes de terre, haricots et feuilles dans la même casserole, l’ordinaire au pied des volcans.
  en: Potatoes, beans and greens in the same pan, everyday food at the foot of the volcanoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
art: {vessel: enamel, plating: pool, sauce: beans rust, toppings: [potato, leaves]}
ingredients:
  - 1 kg potato
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 tomato | concassées | chopped
  - 500 ml water
  - 2 tin tinned_kidney_beans | ou haricots cuits la veille | or beans cooked the day before
  - 200 g amaranth_leaves | hachées | chopped
  - salt
steps:
  - fr: Épluchez les pommes de terre et coupez les grosses en deux.
    en: Peel the potatoes and halve any large ones.
  - fr: Faites dorer l’oignon 4 min dans l’huile, ajoutez les tomates, puis les pommes de terre, l’eau et du sel. Cuisez 15 min sous un couvercle.
    en: Brown the onion in the oil for 4 min, add the tomatoes, then the potatoes, water and salt. Cook under a lid for 15 min.
  - fr: Ajoutez les haricots rincés et l’amarante, et poursuivez 12 min à feu moyen.
    en: Add the rinsed beans and the amaranth, and carry on for 12 min over medium heat.
  - fr: Quand les pommes de terre s’écrasent, remuez deux ou trois fois pour épaissir le jus.
    en: When the potatoes crush easily, stir two or three times to thicken the liquid.
