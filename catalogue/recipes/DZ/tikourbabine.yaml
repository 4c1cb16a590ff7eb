title: {fr: Tikourbabine, en: Tikourbabine}
aliases: [tikerbabine, tiasbanine, asban kabyle, تيكربابين]
summary:
  fr: Grosses boulettes de semoule à la menthe pochées en sauce rouge, un plat kabyle des réunions de famille, ici sans viande.
  en: Big minted semolina dumplings poached in red sauce, a Kabyle dish for family gatherings, here without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
keeps: 2
art: {vessel: clay, plating: pool, sauce: smooth red, toppings: [meatball orange, courgette, carrot, chickpeas]}
ingredients:
  - 300 g fine_semolina
  - 2 onion | râpés | grated
  - 3 tomato | râpées | grated
  - 0.5 bunch mint | hachée | chopped
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 tbsp paprika
  - 2 carrot | en bâtons | in batons
  - 1 courgette | en bâtons | in batons
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 4 tbsp olive_oil
  - 1.5 l water
  - 0.75 tsp salt | pour la sauce | for the sauce
  - 0.75 tsp salt | pour les boulettes | for the dumplings
steps:
  - fr: Prenez la moitié des oignons, des tomates, du paprika et de l’huile et faites-les fondre 8 min. Ajoutez carottes, eau et sel et laissez bouillir 15 min.
    en: Take half the onions, tomatoes, paprika and oil and cook them down for 8 min. Add the carrots, water and salt and boil for 15 min.
  - fr: Pendant ce temps, mélangez l’autre moitié à la semoule avec la menthe, la coriandre et du sel. Humectez de sauce jusqu’à ce que la masse se tienne.
    en: Meanwhile, mix the other half into the semolina with the mint, coriander and salt. Dampen with sauce until it holds together.
  - fr: Pressez fermement des boulettes ovales de 5 cm et descendez-les dans la sauce frémissante.
    en: Press firmly into oval 5 cm dumplings and lower them into the simmering sauce.
  - fr: "Ajoutez courgette et pois chiches et cuisez 35 min à feu doux. Ouvrez une boulette : son cœur ne doit plus être sableux."
    en: "Add the courgette and chickpeas and cook gently for 35 min. Open a dumpling: its centre should no longer be gritty."
