import { splitWords } from '../../text';

/**
 * Ordinary words that resemble a food or occur in a dish's name. The speller keeps them as typed
 * ("raison" is not "raisin"), and they never name a dish on their own.
 */
export const COMMON_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    abus achete achetee acheteur acheve adam ads africa africain africaine african afrique alabama
    alexandre ali alleged aller allie amazing amende ami amie anglais apache appel arab arabe arabia
    arrive asian assiette atlas aura authentic bag bain baisser banale bank banner bar barbara bare
    baroque barre barry basis bassin bath batter battle battu bear beat beau bel belgian belief
    belle berger best better bible bid bike bill bingo bitter black blanc blanche boat bois boite
    book boot boris born boss bottle bought bougies boule boulot bourgeois bowl boy boyfriend brake
    brand brande break brian bring broad broker brother brought bruges bull bunch bureau burning
    bush butter byte cadres caisse call calmer camera canal canaux cancel cap cape captain card care
    carnet carol carpet carre carried carte carton cartoon case cattle caution cave center centimes
    cessent cesser chacun chacune chair chaise chaleur champion chance chante chapeau charge charged
    chargee charme chasseur cherche chercher cheri cherie chevaux child chine chinois chinoise
    church cited city claims class classe classer classic classique clear cliches coast coca cock
    code coding coffre coin cole colin collect collegue collins colonne color colour com combine
    combler coming comite command commande commente commis commit committee commun commune complet
    complice compose composed composee composer compter con concern concernee concert confiance
    confiant confie confiee config configure conflit conge conquis consistait consistent
    constatation constitution coordonnees copain copine cordes coree corner cornet corps cotation
    cote cotee couche coucher couler couleur country courage coureurs cours court cousin cousine
    couvre craint created credit cree creee cricket crise cultive cupboard dad dale danish date
    daughter dear deceler deck deer defaite defend define defunt del delayed delete delicieux
    delicious deliver dell dental designe designed designer desire dessin dessiner dette devait
    device devise die difficulte difficulties difficulty directeur doll domain domaine dominican
    donate donne douce douche dream dress drive droit drop drunk duke early earn eastern ecole
    economic economie economy eglise elan electron eleve elite emporte enseigne entier entire envoie
    epaules esprit etonne etudie euro excerpt exporte extensive face fact famille family farm farmer
    fat father feel feeling femme ferme fermete fiancee fiche fight figure filed filing fille filled
    film fils fin fisherman fixe fixee flame fleur fleuve flou flower flying foot force forest forge
    forme forment foto foule foulee found fourni frein frere fresh friend gagnant galerie gamble
    game gamine gaming gamme garage garantit garden gare gave geant general generale generally
    generate genere gens gerer geste giant gilles gillette girl girlfriend glace glance glasses
    gonna gotta gourmand grace grand grande grandma granny grant granted gratis green grimpe gros
    groupe guerre guess guided guitar guns guy gym haha hair hand harris harry haut head health
    hearing heat heroes high hiking hire hole home homme horse house housing howard hubby hunter
    husband idea incite indigenous instructional issu issue italie jack jacques james janet janssens
    japonaises jaune jazz jerry join joint jose jules karel karen kate katie key kick kill killer
    kinda kits kong korea labs lac lack lady laine lake lamp lampes lan land lane lang langue laps
    late later launch law leaf learn leave left leg lente leon lesson letter lettre levier life
    ligne liked line lips lire list liste live livre livrer loads local locaux lol look louis louise
    love lover lynn magic magique mail main maison malin mamie mamy man manage manga manque manquera
    marbre marche mari maria mariee marine market married mars martin martine massage match mate
    matin matrix matt matter mature mdr mean medecine meet mer mere messe meta metteur mettre mild
    mile militaire milk mille miller mind mine mineur miss missing mix mixed module mom moment monde
    money monica monkey monnaie monter month montre moore moral morale morris mosquee mother mourir
    mum munich mythe nah name nation native natural nature naturel naturelle neighbor neighbour
    nephew neveu new nice nicolas niece noir noire nombre nord northern note nouveau nouvelle oeuvre
    office oiseaux oliver oncle operational opinion ordre oreille original oscille ouvre pace packet
    packing page pain palais palette palm panier panneau panneaux pantry papa paper papy paquet park
    parle parler part partie partir partly passe passee passion passionne paste path patron paul pay
    paye payer payment paysan pearl peau peaux pecheur pecheurs penche pense percee pere peril perry
    pets peur phil phone photo pics piece pill pine placard place plage plain plaisir plane plant
    plantations plante play plenty pluie plume poche poids point poland pompes pool poor pop pope
    porte postage poste pote pouce poupe pourrez precedent precedente precoce prenant prendre prends
    presidence presidente price priced priere prime prince prison prize promet pulled pure purete
    puts quai quant queue quitte quote race racing radius raison ramene rape rater rating rats read
    reagi recit recours red reine relever remote rendre renove rental rentre rentrer renverse
    reservoir reste retour revers reverse rica rich richmond ride riding river road rob rock roll
    ron room roommate rouge roule rouler route router routing rover royal rue rule russell sachet
    sad saga sage saint salary sale salle salomon salon sample sauvage saver savoureux scenes school
    scoring search season seat sell settlement several severe shaped shares shepherd ship shipped
    shoe shop shoulder show sierra sieste signaux signe silver simon simply sing singer sir sister
    site skype sleep societies society soeur soie soleil solo somme song songe songer sons sorti
    sortie sortir soudain souffle soul souligne soumis sourit sous special speciale species sport
    spring square stable star started state stay stickers stockings story street strike struck style
    suite suivante suivent sun suscite swimming tabac table tabs taf tail taken tale talk tall tante
    tape tapis tasty team teint telephoner telephonie televisee tenu tenue terre terror test tete
    think thompson thomson thou thought thousand thru ties tiger time tin tired titre tom tommy
    tonnes tonton total totale tour tournee town traditional traditionnel train trained trainer
    travail trip trompe tromper trou trouve true truffe tune type typical typique uncle unit utah
    valeur vary vendre venir vente verite verses vert verte vertus veuve vice vienne viennent vient
    vies vignes village ville vinyl virage vis vise visite visiter visiting voir voisin voisine
    voiture voyage waiting wake wales walk wall walter watch west wet wheel white widow wife wiki
    wild wins wish woman work world wrap write writing year yellow yen zoom
  `),
);
