title: {fr: Doro tibs, en: Doro tibs}
aliases: [tibs de poulet, chicken tibs]
summary:
  fr: Émincé de poulet sauté au citron et au poivron, un dîner rapide des villes.
  en: Chicken strips stir-fried with lemon and sweet pepper, a quick town dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 2
starch: {side: et-injera-achetee, dish: {fr: Doro tibs, en: Doro tibs}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: beside, base: flatbread, sauce: onion caramel, toppings: [meat gold, pepper red]}
ingredients:
  - 500 g chicken_breast | en lanières | in strips
  - 0.5 lemon
  - 2 tsp berbere optional
  - 10 g ginger | râpé | grated
  - 2 tbsp niter_kibbeh
  - 1 onion | émincé | sliced
  - 1 red_pepper | émincé | sliced
  - 6 injera for_starch
  - salt
steps:
  - fr: Massez le poulet avec le jus du citron, le berbéré, le gingembre et du sel.
    en: Massage the chicken with the lemon juice, berbere, ginger and salt.
  - fr: Chauffez le niter kibbeh et faites-y sauter l’oignon et le poivron rouge 4 min.
    en: Heat the niter kibbeh and stir-fry the onion and red pepper for 4 min.
  - fr: Poussez-les sur le bord et saisissez le poulet 8 min à feu vif, jusqu’à ce qu’il soit blanc à cœur et son jus clair.
    en: Push them aside and sear the chicken over high heat for 8 min, until white throughout and the juices run clear.
  - fr: Déglacez d’un trait d’eau et mélangez.
    en: Deglaze the pan with a dash of water and toss together.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
