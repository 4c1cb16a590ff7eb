title: {fr: Ebbeh, en: Ebbeh}
aliases: [ebeh, ébé]
summary:
  fr: Soupe épaisse de manioc au crabe, acide et très pimentée, vendue au bol à la sortie des écoles.
  en: A thick cassava and crab soup, sour and very hot, sold by the bowl at school gates.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pool, sauce: smooth orange red, toppings: [crab, cassava, smoked_fish, lime]}
ingredients:
  - 900 g cassava
  - 500 g crab | nettoyés, en moitiés | cleaned and halved
  - 150 g smoked_fish | bonga, sans arêtes | bonga, boned
  - 1 l water | pour la soupe | for the soup
  - 1 scotch_bonnet | pilé | pounded
  - 30 g tamarind
  - 3 tbsp palm_oil
  - 2 lime
  - salt
steps:
  - fr: Pelez le manioc, ôtez la fibre du milieu et coupez-le en dés. Faites-le bouillir 25 min à découvert, égouttez-le et pilez-en un tiers.
    en: Peel and core the cassava and dice it. Boil uncovered for 25 min, drain and pound a third of it.
  - fr: Cuisez les crabes 12 min dans l’eau avec le poisson fumé, le piment et du sel. Ramollissez le tamarin dans une louche de ce bouillon.
    en: Cook the crabs in the water for 12 min with the smoked fish, Scotch bonnet and salt. Soften the tamarind in a ladle of this broth.
  - fr: Ajoutez tout le manioc, l’huile de palme et le tamarin passé. Remuez 18 min à feu doux, jusqu’à ce que la soupe nappe.
    en: Add all the cassava, the palm oil and the strained tamarind. Stir on low heat for 18 min, until the soup coats the spoon.
  - fr: Acidulez franchement avec le jus des citrons verts.
    en: Make it properly sour with the lime juice.
