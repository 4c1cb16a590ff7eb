title: {fr: Capitaine à la bamakoise, en: Bamako-style Nile perch}
aliases: [capitaine sangha]
summary:
  fr: Le grand poisson du Niger poêlé, avec bananes plantains dorées et sauce tomate, le plat des sorties à Bamako.
  en: The Niger’s great fish pan-fried, with golden plantain and tomato sauce, the dish for a meal out in Bamako.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
festive: true
frequency: rare
keeps: 1
goes_with: [ml-lemouroudji]
art: {vessel: plate, plating: beside, sauce: chunky red, toppings: [fish_steak, plantain, lime]}
ingredients:
  - 800 g capitaine | en pavés | in thick pieces
  - 1 lime
  - 2 clove garlic | écrasé | crushed
  - 5 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 1 bird_chilli optional
  - 6 tbsp vegetable_oil
  - 4 ripe_plantain | pelées | peeled
  - 2 tbsp wheat_flour
  - salt
steps:
  - fr: Arrosez le capitaine du jus du citron vert, avec l’ail et du sel.
    en: Sprinkle the Nile perch with the lime juice, garlic and salt.
  - fr: Réduisez les tomates, l’oignon et le piment 18 min à feu moyen dans un filet d’huile.
    en: Cook down the tomatoes, onion and chilli in a trickle of the oil over medium heat for 18 min.
  - fr: Pendant ce temps, tranchez les plantains en biais et dorez-les 4 min par face dans le reste d’huile.
    en: Meanwhile, slice the plantains on the slant and brown them in the remaining oil for 4 min a side.
  - fr: Séchez le poisson, poudrez-le de farine et cuisez-le dans la même poêle 4 min de chaque côté, jusqu’à ce qu’il s’effeuille. Dressez-le sur la sauce, entouré de plantains.
    en: Dry the fish, dust with the flour and cook in the same pan for 4 min each side, until it flakes. Set it on the sauce, ringed with plantain.
