title: {fr: Ebiripo, en: Ebiripo}
summary:
  fr: Macabo râpé cuit en feuilles, que le pays remo mange au déjeuner avec une sauce de piment à l’égousi.
  en: Grated cocoyam steamed in leaves, eaten for lunch in Remo with a pepper and egusi sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: regional
keeps: 2
art: {vessel: clay, plating: pile, sauce: minced rust orange, toppings: [square beige, parcel]}
ingredients:
  - 1.1 kg cocoyam
  - 3 banana_leaf
  - 2 red_pepper
  - 1 scotch_bonnet optional
  - 1 onion
  - 50 g egusi | moulues | ground
  - 1 tbsp soumbala
  - 3 tbsp palm_oil
  - 1 tsp salt
steps:
  - fr: Épluchez le macabo en protégeant vos mains, râpez-le très fin et salez la pâte.
    en: Peel the cocoyam, protecting your hands, grate it very finely and salt the paste.
  - fr: Ébouillantez les feuilles de bananier, découpez-les en carrés et pliez-y la pâte en paquets plats.
    en: Scald the banana leaves, cut them into squares and fold the paste into flat packets.
  - fr: Cuisez-les 50 min à la vapeur ; ils doivent être fermes et ne plus coller à la feuille.
    en: Steam them for 50 min; they should be firm and come away from the leaf.
  - fr: Pendant ce temps, faites frire 12 min dans l’huile de palme les poivrons, le piment et l’oignon broyés. Ajoutez le soumbala et l’égousi mouillé d’un peu d’eau et cuisez 10 min.
    en: Meanwhile, fry the ground red peppers, Scotch bonnet and onion in the palm oil for 12 min. Add the locust beans and the egusi, moistened with a little water, and cook for 10 min.
  - fr: Ouvrez les paquets à table et couvrez-les de sauce.
    en: Open the packets at the table and spread them with sauce.
