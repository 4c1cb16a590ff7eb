title: {fr: Alkubus et sauce verte, en: Alkubus with greens}
aliases: [alkubus da miyar alayyahu, alkubus da miyar ganye]
summary:
  fr: Petits pains de blé à la vapeur, servis dans le Nord aux invités, ici avec une sauce d’amarante sans viande.
  en: Steamed wheat buns, served to guests in the North, here with a meatless amaranth sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
art: {vessel: plate, plating: beside, sauce: leafy green red, toppings: [bun beige]}
ingredients:
  - 340 g wholemeal_flour
  - 1.5 tsp dried_yeast
  - 320 ml water | tiède | lukewarm
  - 4 tbsp vegetable_oil
  - 400 g amaranth_leaves
  - 4 tomato
  - 1 red_pepper
  - 2 onion
  - 0.5 scotch_bonnet
  - 1 tbsp soumbala
  - salt
steps:
  - fr: Mélangez la farine complète, la levure, l’eau et un peu de sel en une pâte à prendre à la cuillère. Faites-la lever 1 h.
    en: Mix the wholemeal flour, yeast, water and a little salt to a spoonable dough. Let it rise for 1 h.
  - fr: Rabattez-la avec un quart de l’huile, remplissez à moitié de petits moules et cuisez 25 min à la vapeur, jusqu’à ce qu’ils rebondissent sous le doigt.
    en: Knock it back with a quarter of the oil, half-fill small moulds and steam for 25 min, until they spring back when pressed.
  - fr: Pendant ce temps, hachez les tomates, le poivron, les oignons et le piment et faites-les fondre 15 min dans le reste d’huile avec le soumbala.
    en: Meanwhile, chop the tomatoes, red pepper, onions and Scotch bonnet and soften them in the remaining oil with the locust beans for 15 min.
  - fr: Salez, ajoutez l’amarante émincée, cuisez 5 min et servez autour des alkubus démoulés.
    en: Season, add the shredded amaranth leaves, cook for 5 min and serve around the unmoulded alkubus.
