title: {fr: Kondrè, en: Kondrè}
aliases: [kondré de chèvre, condré]
summary:
  fr: Plantains verts entiers longuement mijotés avec de la chèvre, le plat bamiléké des mariages et des funérailles.
  en: Whole green plantains slowly stewed with goat, the Bamileke dish for weddings and memorial feasts.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 150
festive: true
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 3
goes_with: [cm-sauce-piment]
art: {vessel: pot, plating: pool, sauce: chunky rust orange, toppings: [whole_plantain, meat]}
ingredients:
  - 1.2 kg goat | en morceaux | in pieces
  - 8 green_plantain
  - 4 tomato
  - 2 onion
  - 1 leek
  - 2 sprig celery
  - 5 clove garlic
  - 30 g ginger
  - 4 calabash_nutmeg
  - 3 country_onion
  - 10 g aidan_fruit
  - 1 tsp white_pepper
  - 150 ml palm_oil
  - salt
steps:
  - fr: Broyez le poireau, le céleri, l’ail, le gingembre, le pèbè, le quatre-côtés, les graines de rondelle et le poivre blanc en une pâte verte.
    en: Grind the leek, celery, garlic, ginger, calabash nutmeg, aidan fruit, country onion and white pepper to a green paste.
  - fr: Dans une grande marmite, faites rissoler la chèvre salée et les oignons émincés 10 min dans la moitié de l’huile de palme.
    en: In a large pot, sear the salted goat and sliced onions for 10 min in half the palm oil.
  - fr: Ajoutez la pâte et les tomates concassées, mouillez à hauteur et cuisez 30 min à couvert.
    en: Add the paste and the chopped tomatoes, barely cover with water and cook for 30 min with the lid on.
  - fr: Pelez les plantains, enfoncez-les entiers entre les morceaux de viande, arrosez du reste d’huile et complétez d’eau à niveau.
    en: Peel the plantains, push them whole between the pieces of meat, pour on the remaining oil and top up with water to the same level.
  - fr: Laissez mijoter 1 h 30 à petit feu en décollant parfois le fond. Les plantains doivent être fondants et la sauce épaisse.
    en: Simmer gently for 1 h 30, loosening the bottom now and then. The plantains should be meltingly soft and the sauce thick.
