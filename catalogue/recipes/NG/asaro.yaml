title: {fr: Asaro, en: Asaro}
aliases: [yam porridge, yam pottage, ragoût d’igname]
summary:
  fr: Igname à demi écrasée dans sa sauce au poivron et à l’huile rouge, le plat réconfortant des Yorubas.
  en: Yam half-mashed into its pepper and palm oil sauce, Yoruba comfort food for any evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, base: tubers orange, sauce: smooth orange, toppings: [leaves, smoked_fish]}
ingredients:
  - 1.2 kg yam
  - 2 red_pepper
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 120 g smoked_fish | sans arêtes | boned
  - 1 tbsp ground_crayfish
  - 1 stock_cube
  - 100 g spinach
  - 600 ml water
  - salt
steps:
  - fr: Épluchez l’igname, coupez-la en gros dés et rincez-la. Mixez les poivrons, les tomates, l’oignon et le piment.
    en: Peel the yam, cut it into large dice and rinse. Blend the red peppers with the tomatoes, onion and Scotch bonnet.
  - fr: Réunissez le tout dans une marmite avec l’eau, le cube et du sel. Couvrez et faites bouillir 15 min à feu moyen.
    en: Put it all in a pot with the water, stock cube and salt. Cover and boil over medium heat for 15 min.
  - fr: Ajoutez l’huile de palme, le poisson fumé et la poudre de crevettes. Poursuivez 12 min à feu doux, jusqu’à ce que l’igname cède sous la cuillère.
    en: Add the palm oil, smoked fish and ground crayfish. Carry on over low heat for 12 min, until the yam gives under a spoon.
  - fr: Écrasez un tiers des morceaux pour lier, mêlez les épinards émincés et laissez-les tomber 2 min.
    en: Crush a third of the pieces to thicken, stir in the sliced spinach and let it wilt for 2 min.
