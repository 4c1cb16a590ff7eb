title: {fr: Alkubus et sauce verte, en: Alkubus with greens}
aliases: [alkubus da miyar alayyahu, alkubus da miyar ganye]
summary:
  fr: Petits pains de blé à la vapeur, servis dans le Nord aux invités, ici avec une sauce d’amarante sans viande.
  en: Steamed wheat buns, served to guests in the North, here with a meatless amaranth sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: regional
keeps: 2
freezes: true
starch: {side: ng-alkubus-buns, dish: {fr: Sauce verte du Nord, en: Northern amaranth sauce}, alternatives: [ng-tuwo-shinkafa, ng-white-rice]}
art: {vessel: plate, plating: beside, sauce: leafy green red, toppings: [bun beige]}
ingredients:
  - 340 g wholemeal_flour for_starch
  - 1.5 tsp dried_yeast for_starch
  - 320 ml water for_starch | tiède | lukewarm
  - 3 tbsp vegetable_oil
  - 400 g amaranth_leaves
  - 4 tomato
  - 1 red_pepper
  - 2 onion
  - 0.5 scotch_bonnet optional
  - 1 tbsp soumbala
  - 1 tbsp vegetable_oil for_starch | pour la pâte | for the dough
  - 0.75 tsp salt for_starch | pour la pâte | for the dough
  - salt
steps:
  - fr: Mélangez la farine complète, la levure, l’eau et le sel en une pâte à prendre à la cuillère. Faites-la lever 1 h.
    en: Mix the wholemeal flour, yeast, water and salt to a spoonable dough. Let it rise for 1 h.
    for_starch: true
  - fr: Rabattez-la avec son huile, remplissez à moitié de petits moules et cuisez 25 min à la vapeur, jusqu’à ce qu’ils rebondissent sous le doigt. Démoulez.
    en: Knock it back with its oil, half-fill small moulds and steam for 25 min, until they spring back when pressed. Unmould.
    for_starch: true
  - fr: Hachez les tomates, le poivron, les oignons et le piment et faites-les fondre 15 min dans l’huile avec le soumbala.
    en: Chop the tomatoes, red pepper, onions and Scotch bonnet and soften them in the oil with the locust beans for 15 min.
  - fr: Salez, ajoutez l’amarante émincée et cuisez 5 min.
    en: Season, add the shredded amaranth leaves and cook for 5 min.
