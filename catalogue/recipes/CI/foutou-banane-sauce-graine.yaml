title: {fr: Foutou banane sauce graine, en: Plantain foutou with palm nut sauce}
aliases: [sauce graine, foutou sauce graine]
summary:
  fr: Plantain et manioc pilés, servis le dimanche avec une sauce de noix de palme au bœuf et au crabe.
  en: Pounded plantain and cassava, served on Sundays with a palm nut sauce of beef and crab.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-foutou-banane-nature, dish: {fr: Sauce graine, en: Palm nut sauce}, alternatives: [ci-riz-blanc, ci-placali-nature, ci-foutou-igname-nature]}
art: {vessel: clay, plating: beside, base: ball yellow, sauce: smooth rust red, toppings: [crab, meat, chilli]}
ingredients:
  - 600 g palm_nut_pulp
  - 600 g beef | en morceaux | in chunks
  - 2 crab optional | nettoyés et coupés en deux | cleaned and halved
  - 150 g smoked_fish | sans arêtes | boned
  - 1 onion | haché | chopped
  - 2 tomato | concassées | chopped
  - 2 scotch_bonnet optional
  - 1.5 l water
  - 6 ripe_plantain for_starch | jaunes et encore fermes | yellow and still firm
  - 600 g cassava for_starch
  - salt
steps:
  - fr: Faites suer le bœuf salé avec l’oignon et les tomates 10 min dans une marmite couverte.
    en: Sweat the salted beef with the onion and tomatoes for 10 min in a covered pot.
  - fr: Délayez la pulpe de noix de palme dans l’eau, versez sur la viande et laissez bouillir 50 min à feu moyen, à découvert.
    en: Loosen the palm nut pulp with the water, pour it over the meat and boil uncovered over medium heat for 50 min.
  - fr: Ajoutez les crabes, le poisson fumé et les piments entiers. Laissez mijoter 30 min, jusqu’à ce que le gras rouge remonte en surface.
    en: Add the crabs, smoked fish and whole Scotch bonnets. Simmer for 30 min, until the red fat rises to the surface.
  - fr: Pendant ce temps, pelez le manioc, ôtez sa fibre centrale et faites-le bouillir 30 min ; joignez les plantains pelés à mi-cuisson.
    en: Meanwhile, peel and core the cassava and boil it for 30 min, adding the peeled plantains halfway through.
    for_starch: true
  - fr: Égouttez, pilez séparément manioc et plantains, puis ensemble 10 min en mouillant le pilon, jusqu’à obtenir une pâte lisse et élastique.
    en: Drain, pound the cassava and plantains separately, then together for 10 min with a wet pestle, until smooth and stretchy.
    for_starch: true
  - fr: Façonnez des pains ovales avec les mains humides et présentez la sauce à part.
    en: Shape into ovals with damp hands and bring the sauce in its own dish.
    for_starch: true
