title: {fr: Soupe de cabri, en: Maquis goat soup}
summary:
  fr: Cabri et tripes mijotés à l’akpi, la soupe que l’on partage entre amis le week-end.
  en: Goat and tripe simmered with akpi, the soup that friends share at the weekend.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 130
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ci-attieke-nature, dish: {fr: Soupe de cabri, en: Maquis goat soup}, alternatives: [ci-riz-blanc, ci-foutou-banane-nature]}
art: {vessel: clay, plating: pool, sauce: clear orange, toppings: [chop, meat beige, chilli green]}
ingredients:
  - 700 g goat | en morceaux | in pieces
  - 200 g tripe | blanchies, en lanières | blanched and cut into strips
  - 3 tomato
  - 2 onion
  - 2 african_aubergine
  - 10 g njangsa
  - 3 green_chilli optional
  - 2 bay_leaf
  - 1.5 l water
  - 500 g attieke for_starch
  - salt
steps:
  - fr: Laissez le cabri et les tripes rendre leur eau 15 min à feu moyen, avec le laurier et du sel.
    en: Let the goat and tripe give up their juices over medium heat for 15 min, with the bay leaves and salt.
  - fr: Couvrez avec l’eau, écumez, puis ajoutez tomates, oignons et aubergines entiers. Cuisez 30 min.
    en: Cover with the water, skim, then add the whole tomatoes, onions and aubergines. Cook for 30 min.
  - fr: Torréfiez l’akpi à la poêle et mixez-le avec les légumes repêchés. Reversez dans la soupe.
    en: Toast the njangsa in a pan and blend it with the vegetables from the pot. Pour back into the soup.
  - fr: Ajoutez les piments et laissez mijoter 1 h à couvert, jusqu’à ce que les tripes soient fondantes. Servez en bols.
    en: Add the chillies and simmer, covered, for 1 h, until the tripe is meltingly soft. Serve in bowls.
  - fr: Pendant ce temps, réchauffez l’attiéké 5 min à la vapeur et servez-le à côté de la soupe.
    en: Meanwhile, steam the attiéké for 5 min and serve it beside the soup.
    for_starch: true
