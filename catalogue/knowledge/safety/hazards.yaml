bitter_gourd:
  questions:
    - Ma courgette est amère
    - Pumpkin tastes bitter
    - Courge amère
  fr: "Ne la mangez pas : une courge ou une courgette très amère contient des toxines que la cuisson ne détruit pas. Jetez aussi le plat."
  en: "Don’t eat it: a very bitter squash or courgette holds toxins that cooking does not destroy. Discard the dish too."

rancid_oil:
  questions:
    - Huile rance
    - Rancid oil
    - Oil smells bad
  fr: "Une odeur de peinture ou de savon signale une huile rance. La chauffer n’y change rien : jetez-la."
  en: "A smell of paint or soap means that the oil is rancid. Heating won’t fix it: throw it away."

raw_meat:
  questions:
    - Manger de la viande crue
    - Is raw beef safe?
    - Is kitfo safe?
    - Is raw fish safe?
  fr: Crus, la viande et le poisson peuvent porter bactéries et parasites ; ni le citron ni le piment ne les tuent. Cuisez-les, surtout pour les enfants, les femmes enceintes et les personnes fragiles.
  en: Raw meat and fish can carry bacteria and parasites; neither lemon nor chilli kills them. Cook them, above all for children, pregnant women and frail people.

broken_glass:
  questions:
    - Du verre cassé dans le plat
    - Broken glass in the food
  fr: "Jetez tout le plat, même filtré : les éclats sont invisibles. Si quelqu’un en a mangé, appelez un médecin sans attendre."
  en: "Throw the whole dish away, even if strained: splinters are invisible. If anyone has eaten some, call a doctor at once."

newspaper_wrap:
  questions:
    - Papier journal pour la friture
    - Wrap food in newspaper
    - Drain on newspaper
    - Papier de sac de ciment
    - Cement bag paper
  fr: "Évitez : l’encre passe dans les aliments chauds et gras. Prenez du papier absorbant ou une grille."
  en: "Avoid it: the ink passes into hot, oily food. Use kitchen paper or a rack."

freezer_burn:
  questions:
    - Freezer burn
    - Brûlure de congélation
    - Frozen meat has dry patches
    - Taches blanches sur la viande congelée
  fr: Ces taches sèches et grises sont sans danger si l’aliment est resté congelé. Coupez-les, et emballez sans air la prochaine fois.
  en: Those dry, grey patches are harmless if the food stayed frozen. Trim them off, and wrap without air next time.

oil_disposal:
  questions:
    - Jeter l’huile de friture
    - Dispose of oil
  fr: Laissez-la refroidir et fermez-la dans une bouteille, pour la collecte ou la poubelle. Jamais dans l’évier.
  en: Let it cool and seal it in a bottle, for collection or the bin. Never pour it down the sink.

microwave_metal:
  questions:
    - Papier alu au micro-ondes
    - Metal in the microwave
  fr: "Non : l’aluminium et le métal peuvent y faire des étincelles et mettre le feu. Prenez du verre ou de la céramique sans dorure."
  en: "No: foil and metal can spark and start a fire. Use glass, or ceramic with no metal trim."

yoghurt_date:
  questions:
    - Yaourt périmé
    - Is expired yoghurt safe?
    - Lait périmé
    - Yoghurt past the date
    - Milk past the date
    - Yaourt périmé de 5 jours
  fr: Après une date limite de consommation, le plus sûr est de jeter. Après une date « de préférence », un produit fermé et bien conservé reste bon, sauf couvercle bombé, moisissure ou mauvaise odeur.
  en: Past a use-by date, it is safest to discard it. Past a best-before date, an unopened, properly stored product is fine unless the lid bulges, or there is mould or a bad smell.

egg_blood_spot:
  questions:
    - Tache de sang dans un œuf
    - Blood spot in an egg
    - Un point rouge dans l’œuf
    - Point rouge dans le jaune d’œuf
  fr: "Un petit point rouge est sans danger : retirez-le et cuisez bien l’œuf. Jetez un œuf dont le blanc est rose, vert ou malodorant."
  en: "A small red spot is harmless: remove it and cook the egg well. Discard an egg whose white is pink, green or smelly."

egg_wash:
  questions:
    - Faut-il laver les œufs ?
    - Should I wash eggs?
  fr: "Pas avant de les ranger : l’eau aide les microbes à traverser la coquille. Essuyez-les à sec et jetez ceux qui sont fêlés."
  en: "Not before storing them: water helps germs through the shell. Wipe them dry and discard cracked ones."

flies_on_food:
  questions:
    - Des mouches sur la nourriture
    - Flies on food
    - A rat touched my food
  fr: Couvrez toujours les plats. Jetez ce qu’un rongeur ou des cafards ont touché, et ce qui est resté exposé aux mouches.
  en: Always cover food. Discard anything that a rodent or cockroaches have touched, or that was left exposed to flies.

slow_cooker_beans:
  questions:
    - Haricots dans la mijoteuse
    - Dried kidney beans in a slow cooker
  fr: "Pas directement : la mijoteuse chauffe trop peu pour détruire leur toxine. Trempez-les une nuit, jetez l’eau et faites-les bouillir fort 30 min avant."
  en: "Not straight in: a slow cooker is not hot enough to destroy their toxin. Soak them overnight, discard the water and boil them hard for 30 min first."

toddler_choking:
  questions:
    - Could my toddler choke?
    - Cut grapes for a toddler
    - Éviter une fausse route
    - Avoid choking
  fr: "Avant 5 ans, pas de fruits à coque entiers : servez-les moulus. Coupez raisins et aliments ronds en 4 dans la longueur, ôtez les arêtes, et faites manger l’enfant assis, sous vos yeux."
  en: "Under 5, give no whole nuts: serve them ground. Cut grapes and other round foods lengthwise into 4, remove fish bones, and have the child eat seated, where you can watch."

soap_in_food:
  questions:
    - Du savon dans la sauce
    - Soap fell in my stew
    - Liquide vaisselle dans le plat
  fr: "Jetez le plat : on ne peut ni le rincer ni le rattraper. Rincez bien la marmite avant de recommencer."
  en: "Throw the dish away: it can’t be rinsed or rescued. Rinse the pot well before starting again."

fish_worms:
  questions:
    - Worms in my fish
    - Parasites dans le poisson
    - Asticots dans le poisson
  fr: Un petit ver dans un poisson frais se retire, et une cuisson à cœur tue les autres. Jetez un poisson très infesté, malodorant ou portant des asticots.
  en: A small worm in fresh fish can be removed, and thorough cooking kills any others. Discard fish that is badly infested, smells off or has maggots.

meat_grey:
  questions:
    - Meat turned grey
    - La viande est devenue grise
    - Viande verte
    - Viande hachée marron au milieu
    - Mince is brown inside
    - La viande est foncée
  fr: Un cœur gris-brun vient souvent du manque d’air. Mais jetez une viande verte, poisseuse, malodorante ou dont la date est passée.
  en: A grey-brown centre often comes from lack of air. But discard meat that is green, tacky, smelly or past its date.

garlic_sprouted:
  questions:
    - Ail germé
    - Sprouted onions
    - Garlic turned green
    - L’ail germe, comment le conserver ?
  fr: "Un ail ou un oignon germé se mange s’il est ferme et sans moisissure : ôtez le germe, plus amer. L’ail qui verdit avec un acide est sans danger."
  en: "Sprouted garlic or onion is fine if firm and free of mould: remove the shoot, which is more bitter. Garlic that turns green with acid is harmless."

spoiled_fermented:
  questions:
    - Mon attiéké sent bizarre
    - Kenkey smells bad
    - Fufu smells
    - La chikwangue sent fort
    - Tell fermented from spoilt
    - Fermenté ou gâté ?
    - Kocho smells strong
    - Le smen sent fort
    - Ogi smells bad
    - Ça sent fort, c’est normal ?
  fr: Une odeur un peu aigre est normale pour un produit fermenté. Jetez-le s’il sent le pourri, s’il est devenu visqueux ou s’il porte des taches colorées.
  en: A mildly sour smell is normal in a fermented food. Discard it if it smells rotten, has turned slimy or shows coloured spots.
