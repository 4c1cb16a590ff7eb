title: {fr: Bofrot, en: Bofrot}
aliases: [togbei, boflot]
summary:
  fr: Gros beignets denses à la muscade, exposés le matin dans des vitrines portées sur la tête.
  en: Big, dense nutmeg doughnuts, carried through the morning in glass cases on sellers’ heads.
type: snack
meals: [breakfast]
servings: 8
minutes: 150
frequency: sometimes
keeps: 1
goes_with: [gh-hausa-koko]
art: {vessel: basket, plating: pile, toppings: [fritter caramel]}
ingredients:
  - 450 g wheat_flour
  - 110 g sugar
  - 2 tsp dried_yeast
  - 1 tsp nutmeg
  - 1 egg
  - 80 ml evaporated_milk
  - 220 ml water | tiède | lukewarm
  - 0.5 tsp salt
  - 1 l vegetable_oil for_frying
steps:
  - fr: Battez l’œuf, le lait concentré non sucré, l’eau et le sucre, puis ajoutez la farine, la levure, la muscade et le sel pour obtenir une pâte lourde.
    en: Beat the egg, evaporated milk, water and sugar, then add the flour, yeast, nutmeg and salt to make a heavy batter.
  - fr: Couvrez et laissez-la lever 1 h 45 dans un endroit tiède.
    en: Cover and let it rise somewhere warm for 1 h 45.
  - fr: Prélevez des boules grosses comme une mandarine et déposez-les dans l’huile à 160 °C.
    en: Scoop out balls as big as a tangerine and ease them into the oil at 160 °C.
  - fr: "Comptez 9 min par fournée, en les tournant : à cette taille, un feu plus vif laisserait le cœur cru."
    en: "Allow 9 min per batch, turning them: at this size, a fiercer heat would leave the middle raw."
