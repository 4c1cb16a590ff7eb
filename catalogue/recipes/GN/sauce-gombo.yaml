title: {fr: Sauce gombo à l’huile rouge, en: Okra sauce with red oil}
aliases: [mafé takou, maffi gombo, soulegni]
summary:
  fr: Gombos en rondelles, bœuf et peau fondante, une sauce de midi servie sur le riz du pays.
  en: Sliced okra with beef and meltingly soft cow skin, a midday sauce served over local rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
goes_with: [gn-puree-de-piment]
starch: {side: gn-riz-etuve, dish: {fr: Sauce gombo à l’huile rouge, en: Okra sauce with red oil}, alternatives: [gn-tori-nature, gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: okra green red, toppings: [meat, okra]}
ingredients:
  - 350 g beef | en cubes | cubed
  - 150 g cow_skin | précuite, en carrés | precooked, in squares
  - 1 onion | haché | chopped
  - 400 g okra | en rondelles | sliced
  - 2 african_aubergine | en dés | diced
  - 1 tbsp soumbala
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 400 g parboiled_rice for_starch
  - salt
steps:
  - fr: Attendrissez le bœuf et la peau de bœuf 1 h dans de l’eau salée frémissante, avec l’oignon. Il doit rester du bouillon à hauteur.
    en: Simmer the beef and cow skin in salted water with the onion for 1 h. Enough broth should remain to cover them.
  - fr: Ajoutez les aubergines, le soumbala, le piment entier et l’huile de palme et cuisez 15 min.
    en: Add the aubergines, locust beans, whole Scotch bonnet and palm oil and cook for 15 min.
  - fr: Pendant ce temps, mettez le riz à cuire 22 min à couvert et à feu doux dans deux fois son volume d’eau salée.
    en: Meanwhile, start the rice, which needs 22 min covered on low heat in twice its volume of salted water.
    for_starch: true
  - fr: Jetez les gombos dans la sauce et ne les cuisez que 10 min, afin qu’ils restent verts.
    en: Add the okra to the sauce and cook for just 10 min, so it stays green.
