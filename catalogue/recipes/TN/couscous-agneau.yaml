title: {fr: Couscous tunisien à l’agneau, en: Tunisian lamb couscous}
aliases: [kosksi bel allouch, kousksi, كسكسي بالعلوش, كسكس]
summary:
  fr: Le couscous rouge du dimanche, imbibé de sauce piquante avant d’arriver à table.
  en: The red Sunday couscous, soaked in spicy sauce before it reaches the table.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
festive: true
frequency: everyday
occasions: [ceremony, eid_adha]
keeps: 3
goes_with: [tn-slata-mechouia, tn-torchi, ma-lben]
art: {vessel: plate, plating: crown, base: couscous rust, toppings: [meat, potato, chilli green, chickpeas]}
ingredients:
  - 520 g couscous | fin | fine
  - 1 kg lamb
  - 2 onion | hachés | chopped
  - 4 tbsp tomato_paste
  - 1 tbsp harissa optional
  - 1 tbsp tabil
  - 3 carrot | fendues | split
  - 3 potato | coupées en deux | halved
  - 400 g pumpkin | en morceaux | in pieces
  - 1 tin tinned_chickpeas | égouttés | drained
  - 6 green_chilli optional | longs et doux | long and mild
  - 5 tbsp olive_oil
  - 1.8 l water
  - salt
steps:
  - fr: Fendez les piments, faites-les frire 3 min dans l’huile au fond du couscoussier et réservez-les. Dorez à leur place l’agneau frotté de tabil et de sel, 8 min, avec les oignons.
    en: Slit the chillies, fry them in the oil in the base of a couscous steamer for 3 min and set aside. In their place brown the lamb, rubbed with the tabil and salt, for 8 min with the onions.
  - fr: Ajoutez le concentré de tomate, la harissa et un peu de l’eau. Laissez frire 8 min, puis versez le reste et cuisez 35 min.
    en: Add the tomato purée, harissa and a little of the water. Fry for 8 min, then pour in the rest and cook for 35 min.
  - fr: Mettez carottes et pommes de terre dans la sauce et posez dessus le couscous bien humecté. Après 20 min, ajoutez potiron et pois chiches, aérez la graine et poursuivez 15 min.
    en: Put the carrots and potatoes in the sauce and set the well-moistened couscous above. After 20 min add the pumpkin and chickpeas, fluff the grains and continue for 15 min.
  - fr: Prélevez le gras rouge de la surface et mêlez-le à la graine, puis autant de sauce qu’elle peut en boire. Laissez reposer 10 min à couvert.
    en: Skim the red fat from the surface and mix it into the grains, then as much sauce as they will absorb. Leave, covered, for 10 min.
  - fr: Lissez dans un grand plat et garnissez de la viande, des légumes et des piments.
    en: Smooth into a large dish and top with the meat, vegetables and chillies.
