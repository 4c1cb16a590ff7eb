title: {fr: Polvo guisado, en: Polvo guisado}
summary:
  fr: Poulpe mijoté dans son eau avec tomate et malagueta, servi avec du riz dans les tavernes du bord de mer.
  en: Octopus stewed in its own juices with tomato and malagueta, served with rice in seafront taverns.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: beside, base: rice, sauce: chunky crimson, toppings: [octopus], finish: herbs}
ingredients:
  - 1 kg octopus | nettoyé, en morceaux | cleaned, in pieces
  - 3 tbsp olive_oil
  - 2 onion | hachés | chopped
  - 3 clove garlic | haché | chopped
  - 2 bay_leaf
  - 3 tomato | concassées | chopped
  - 2 bird_chilli optional
  - 280 g rice
  - 2 tbsp parsley optional | haché | chopped
steps:
  - fr: Faites blondir les oignons, l’ail et le laurier 6 min dans l’huile d’olive.
    en: Brown the onions, garlic and bay leaves lightly in the olive oil for 6 min.
  - fr: Ajoutez le poulpe, couvrez et laissez-le rendre son eau 20 min à feu doux.
    en: Add the octopus, cover and let it release its juices on low heat for 20 min.
  - fr: Ajoutez les tomates et les piments et mijotez 45 min, avec un peu d’eau au besoin, jusqu’à ce qu’il soit tendre dans une sauce violacée.
    en: Add the tomatoes and chillies and simmer for 45 min, with a little water if needed, until tender in a purplish sauce.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans deux fois son volume d’eau. Parsemez le ragoût de persil.
    en: Meanwhile, cook the rice, covered, on low heat for 18 min in twice its volume of water. Scatter the stew with the parsley.
