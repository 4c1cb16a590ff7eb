title: {fr: Djongoli, en: Djongoli}
aliases: [zankpiti]
summary:
  fr: Haricots et farine de maïs tournés ensemble à l’huile rouge, le plat que Porto-Novo appelle zankpiti.
  en: Beans and maize flour stirred together with palm oil, the dish that Porto-Novo calls zankpiti.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 2
art: {vessel: plate, plating: crown, base: mash orange, toppings: [beans brown, onion]}
ingredients:
  - 220 g black_eyed_peas | rouge | red
  - 220 g maize_flour
  - 4 tbsp palm_oil
  - 1 onion | haché | chopped
  - 1 tsp chilli_powder optional
  - 1.6 l water
  - salt
steps:
  - fr: Cuisez le niébé dans l’eau, 10 min à gros bouillons puis 40 min à couvert ; il doit rester beaucoup de jus.
    en: Cook the black-eyed beans in the water, 10 min at a rolling boil then 40 min covered; plenty of liquid should remain.
  - fr: Pendant ce temps, grillez légèrement la farine de maïs 6 min dans une poêle.
    en: Meanwhile, lightly toast the maize flour in a frying pan for 6 min.
  - fr: Ajoutez au niébé l’oignon, le piment, l’huile de palme et du sel et laissez bouillir 5 min.
    en: Add the onion, chilli powder, palm oil and salt to the beans and let them boil for 5 min.
  - fr: Incorporez la farine par poignées et tournez 15 min à feu doux, jusqu’à obtenir une pâte épaisse piquée de grains. Servez-la tassée au bol.
    en: Work in the flour by handfuls and stir over low heat for 15 min, to a thick dough studded with beans. Serve it shaped in a bowl.
