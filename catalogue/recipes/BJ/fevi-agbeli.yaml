title: {fr: Sauce févi et agbéli, en: Fevi sauce with agbeli}
aliases: [févi, sauce gombo au crabe]
summary:
  fr: Gombo aux crabes et aux crevettes de lagune, sur une pâte de manioc, le dimanche à Grand-Popo.
  en: Okra with lagoon crabs and prawns over cassava dough, for Sundays in Grand-Popo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 1
freezes: true
starch: {side: bj-agbeli-nature, dish: {fr: Sauce févi, en: Fevi sauce}, alternatives: [bj-pate-de-mais, bj-telibo-nature, ng-eba]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: okra green red, toppings: [crab, prawn]}
ingredients:
  - 400 g okra | hachés | chopped
  - 500 g crab | brossés | scrubbed
  - 200 g prawns
  - 1 onion
  - 10 g ginger
  - 2 green_chilli optional
  - 2 tbsp palm_oil
  - 600 ml water | pour la sauce | for the sauce
  - 700 g cassava_dough for_starch
  - salt
steps:
  - fr: Faites bouillir les crabes 15 min dans l’eau salée avec l’oignon et le gingembre écrasés.
    en: Boil the crab in the salted water for 15 min with the crushed onion and ginger.
  - fr: Pendant ce temps, délayez la pâte de manioc dans son volume d’eau, tamisez les fibres et tournez-la 20 min à feu moyen, jusqu’à ce qu’elle soit translucide. Servez cet agbéli avec la sauce.
    en: Meanwhile, thin the cassava dough with its own volume of water, sieve out the fibres and stir over medium heat for 20 min, until translucent. Serve this agbeli with the sauce.
    for_starch: true
  - fr: Ajoutez aux crabes les gombos et les piments et cuisez 6 min, puis encore 4 min avec les crevettes.
    en: Add the okra and chillies to the crab for 6 min, then the prawns for 4 min.
  - fr: Versez l’huile de palme crue en surface.
    en: Pour the palm oil, uncooked, over the surface.
