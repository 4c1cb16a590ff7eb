title: {fr: Khizou mchermel, en: Chermoula carrots}
aliases: [carottes à la chermoula, salade de carottes au cumin, خيزو مشرمل]
summary:
  fr: Rondelles de carotte marinées à l’ail, au cumin et au citron, servies froides en entrée.
  en: Carrot rounds marinated in garlic, cumin and lemon, served cold as a starter.
type: starter
servings: 4
minutes: 50
frequency: everyday
keeps: 3
same_as: dz-zroudia-mchermla
art: {vessel: plate, plating: pile, toppings: [carrot, lime yellow], finish: herbs}
ingredients:
  - 6 carrot | en rondelles épaisses | thickly sliced
  - 3 clove garlic
  - 1 tsp cumin
  - 1 tsp paprika
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 lemon
  - 2 tbsp olive_oil
  - salt
steps:
  - fr: Cuisez les carottes et l’ail entier 12 min à l’eau salée ; elles doivent rester un peu fermes.
    en: Boil the carrots and whole garlic in salted water for 12 min; they should keep some bite.
  - fr: Égouttez, réduisez l’ail en purée et chauffez-le dans l’huile avec le cumin et le paprika. Faites-y sauter les carottes 3 min.
    en: Drain, then mash the garlic and heat it in the oil with the cumin and paprika. Toss the carrots in it for 3 min.
  - fr: Ajoutez la coriandre et le jus du citron et laissez mariner 25 min.
    en: Add the coriander and lemon juice and leave to marinate for 25 min.
