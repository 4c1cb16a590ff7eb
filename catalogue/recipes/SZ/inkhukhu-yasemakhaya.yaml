title: {fr: Inkhukhu yasemakhaya, en: Inkhukhu yasemakhaya}
summary:
  fr: Le poulet de la cour, bouilli avec une brassée d’oignons verts et rien d’autre, pour honorer un visiteur.
  en: The homestead chicken, boiled with an armful of spring onions and nothing else, to honour a visitor.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Inkhukhu yasemakhaya, en: Inkhukhu yasemakhaya}, alternatives: [ci-riz-blanc, za-samp]}
art: {vessel: clay, plating: beside, base: ball white, sauce: clear gold, toppings: [drumstick], finish: herbs}
ingredients:
  - 1.3 kg chicken | fermier, découpé | free-range, jointed
  - 900 ml water
  - 8 spring_onion
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Démarrez le poulet dans l’eau froide salée, écumez et laissez-le frémir 1 h 15, jusqu’à ce que les cuisses cèdent sous la fourchette.
    en: Start the chicken in the cold salted water, skim and let it simmer for 1 h 15, until the legs yield to a fork.
  - fr: Hachez les oignons verts, blanc et vert, jetez-les dans le bouillon et faites-le réduire de moitié, 22 min.
    en: Chop the spring onions, white and green, throw them into the broth and boil it down by half, 22 min.
  - fr: "Pendant ce temps, tournez le liphalishi : la farine de maïs cuit 22 min à feu doux dans deux fois son volume d’eau bouillante."
    en: "Meanwhile, stir up the liphalishi: the maize flour cooks gently for 22 min in twice its volume of boiling water."
    for_starch: true
