title: {fr: Muzongué, en: Muzongué}
aliases: [muzonguê, caldo de peixe angolano]
summary:
  fr: Bouillon de poisson au manioc et à l’huile de palme, servi à l’aube à la fin des noces et des fêtes.
  en: Fish broth with cassava and palm oil, served at dawn as weddings and parties end.
type: soup
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
occasions: [ceremony]
keeps: 2
art: {vessel: bowl, plating: pool, sauce: clear orange red, toppings: [fish_steak, cassava, potato orange]}
ingredients:
  - 700 g sea_bream | en tronçons | in thick pieces
  - 60 g dried_fish | sans arêtes | bones removed
  - 500 g cassava
  - 2 sweet_potato
  - 2 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 2 bird_chilli optional
  - 3 tbsp palm_oil
  - 1.6 l water
  - 60 g gari
  - salt
steps:
  - fr: Pelez le manioc, ôtez sa fibre et faites-le bouillir 15 min dans l’eau, à découvert, avec le poisson séché rincé, l’oignon, les tomates et l’huile de palme.
    en: Peel and core the cassava and boil it uncovered for 15 min in the water with the rinsed dried fish, onion, tomatoes and palm oil.
  - fr: Ajoutez les patates douces en morceaux et les piments, et cuisez 15 min.
    en: Add the sweet potatoes in pieces and the chillies, and cook for 15 min.
  - fr: Salez, posez la dorade dans le bouillon et laissez frémir 12 min.
    en: Season, lay the sea bream in the broth and simmer for 12 min.
  - fr: Humectez le gari avec le gras rouge prélevé en surface, et servez-le à côté des bols.
    en: Moisten the gari with red fat skimmed from the top, and serve it beside the bowls.
