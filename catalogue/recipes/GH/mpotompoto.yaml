title: {fr: Mpotompoto, en: Mpotompoto}
aliases: [mpihu, cocoyam pottage]
summary:
  fr: Potée de macabo à demi écrasée, le plat doux des petits enfants et des soirs de fatigue.
  en: A half-mashed cocoyam pottage, gentle food for small children and tired evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, base: mash orange, toppings: [cassava cream, small_fish]}
ingredients:
  - 1.2 kg cocoyam
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 50 g dried_small_fish | étêtés | heads removed
  - 3 tbsp palm_oil
  - 1 l water
  - salt
steps:
  - fr: Épluchez les macabos, coupez-les en dés et faites-les bouillir 15 min dans l’eau avec tomates, oignon et piment.
    en: Peel and dice the cocoyams and boil in the water for 15 min with the tomatoes, onion and Scotch bonnet.
  - fr: Repêchez les tomates, l’oignon et le piment, mixez-les avec la moitié des petits poissons séchés et reversez dans la casserole.
    en: Lift out the tomatoes, onion and Scotch bonnet, blend them with half the small dried fish and return to the pan.
  - fr: Ajoutez les autres poissons, l’huile de palme et du sel. Cuisez 20 min à feu doux, jusqu’à ce que les dés s’effondrent.
    en: Add the other fish, the palm oil and salt. Cook on low for 20 min, until the dice collapse.
  - fr: Écrasez à moitié et servez encore coulant, car le plat épaissit en refroidissant.
    en: Half mash and serve while still loose, as it thickens on cooling.
