title: {fr: Soô de matabala, en: Soô de matabala}
aliases: [sôo]
summary:
  fr: Macabo, feuilles et poisson fumé cuits ensemble en un ragoût épais, le plat nourrissant des anciennes plantations.
  en: Cocoyam, leaves and smoked fish cooked together into a thick stew, the filling dish of the old plantations.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: pool, sauce: chunky orange red, toppings: [roots, smoked_fish, leaves]}
ingredients:
  - 1 kg cocoyam
  - 250 g smoked_fish | sans arêtes | boned
  - 200 g kale | en fines lanières | finely shredded
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 4 tbsp palm_oil
  - 1 bay_leaf
  - 5 sprig scent_leaf | micocó | micocó
  - 1 bird_chilli optional
  - 1.2 l water
  - 0.5 lime
  - salt
steps:
  - fr: Faites fondre l’oignon 5 min dans l’huile de palme, puis étuvez-y le chou kale et les tomates 10 min.
    en: Soften the onion in the palm oil for 5 min, then stew the kale and tomatoes in it for 10 min.
  - fr: Pelez le macabo avec des gants et coupez-le en cubes. Ajoutez-le avec le poisson fumé, le laurier et l’eau, et faites bouillir 30 min.
    en: Peel the cocoyam in gloves and cube it. Add it with the smoked fish, bay leaf and water, and boil for 30 min.
  - fr: Quand il est tendre à cœur, écrasez-en le quart dans le bouillon.
    en: When it is tender right through, mash a quarter of it into the broth.
  - fr: Ajoutez le basilic, le piment et du sel, laissez épaissir 10 min et terminez par le jus du citron vert.
    en: Add the scent leaf, chilli and salt, thicken for 10 min and finish with the lime juice.
