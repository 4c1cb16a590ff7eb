title: {fr: Ragoût de buka, en: Buka stew}
aliases: [obe ata dindin, mama put stew, assorted meat stew]
summary:
  fr: Abats et bœuf dans une sauce au piment et à l’huile rouge, servis à la louche dans les gargotes à midi.
  en: Offal and beef in a pepper and palm oil stew, ladled out at lunchtime in roadside canteens.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ng-white-rice, dish: {fr: Ragoût de buka, en: Buka stew}, alternatives: [ng-amala, ng-eba, ng-poundo, ng-boiled-yam, za-sliced-bread]}
art: {vessel: enamel, plating: beside, base: rice, sauce: smooth crimson orange, toppings: [meat, meat tan]}
ingredients:
  - 500 g beef
  - 300 g tripe | nettoyées | cleaned
  - 200 g cow_skin
  - 200 g beef_liver | en morceaux | in pieces
  - 5 red_pepper
  - 3 tomato
  - 2 onion
  - 2 scotch_bonnet optional
  - 100 ml palm_oil
  - 1 tbsp soumbala
  - 500 g parboiled_rice for_starch
  - salt
steps:
  - fr: Coupez le bœuf, les tripes et la peau de bœuf en gros morceaux et faites-les bouillir 1 h 10 à l’eau salée. Ajoutez le foie pour 10 min, puis égouttez en gardant le bouillon.
    en: Cut the beef, tripe and cow skin into large pieces and boil in salted water for 1 h 10. Add the liver for 10 min, then drain, keeping the broth.
  - fr: Rissolez les viandes bien sèches 8 min dans l’huile de palme et retirez-les.
    en: Brown the well-dried meats in the palm oil for 8 min and remove them.
  - fr: Versez à leur place les poivrons, tomates, oignons et piments mixés, avec le soumbala. Cuisez 20 min à demi couvert, car cela éclabousse.
    en: In their place pour the blended red peppers, tomatoes, onions and Scotch bonnets, with the locust beans. Cook half covered for 20 min, as it spits.
  - fr: Remettez les viandes, allongez de bouillon jusqu’à obtenir une sauce coulante et laissez 20 min à feu doux ; l’huile doit former une nappe.
    en: Return the meats, thin with broth to a pouring stew and leave over low heat for 20 min; the oil should pool on top.
  - fr: Pendant ce temps, cuisez le riz 20 min à grande eau salée, égouttez-le et tassez-le en dômes à arroser de ragoût.
    en: Meanwhile, cook the rice in ample salted water for 20 min, drain and pack it into domes to douse with stew.
    for_starch: true
